import assert from "node:assert/strict";
import { it } from "node:test";
import { LIMITS } from "../../rules/limits.js";
import { JPEG, slipFile } from "../support/images.js";
import { orderBody, payment } from "../support/orderBodies.js";
import { assertRefused } from "./assertRefused.js";

const download = async (client, url) => {
    const source = client.slipSource(url);
    const reply =
        source && (await fetch(source.uri, { headers: source.headers }));
    return reply?.ok ? Buffer.from(await reply.arrayBuffer()) : null;
};

const bodyWith = slipUrl =>
    orderBody({}, { payments: [payment(950, { slipUrl })] });

export const slipCases = world => {
    it("shows a slip to its uploader, then to those who see its order", async () => {
        const { url } = await world.rahim.uploadSlip(slipFile());
        assert.deepEqual(await download(world.rahim, url), JPEG);
        assert.equal(await download(world.northZi, url), null);

        await world.rahim.placeOrder(bodyWith(url));
        assert.deepEqual(await download(world.northZi, url), JPEG);
        assert.equal(await download(world.karim, url), null);
        assert.equal(await download(world.southZi, url), null);
    });

    it("takes only slips that this user uploaded", async () => {
        const { url } = await world.karim.uploadSlip(slipFile());
        for (const slipUrl of [
            url,
            "/slips/none",
            "https://example.com/a.jpg",
        ]) {
            await assertRefused(
                world.rahim.placeOrder(bodyWith(slipUrl)),
                "422 payments.0.slipUrl unknownSlip",
            );
        }
    });

    it("lets a ZI keep the dealer's slip and add another", async () => {
        const dealers = await world.rahim.uploadSlip(slipFile());
        const zis = await world.northZi.uploadSlip(slipFile());
        const { id, payments } = await world.rahim.placeOrder(
            bodyWith(dealers.url),
        );
        await world.northZi.saveOrder(id, {
            version: 1,
            payments: [
                { ...payments[0], amount: 900 },
                payment(50, { slipUrl: zis.url }),
            ],
        });

        const order = await world.rahim.getOrder(id);
        assert.deepEqual(
            order.payments.map(({ slipUrl }) => slipUrl),
            [dealers.url, zis.url],
        );
        assert.deepEqual(await download(world.rahim, zis.url), JPEG);
    });

    it("refuses a slip over the limit", async () => {
        const bytes = Buffer.concat([JPEG], LIMITS.slipBytes + 1);
        await assert.rejects(world.rahim.uploadSlip(slipFile(bytes)), {
            status: 413,
            code: "tooLarge",
        });
    });
};
