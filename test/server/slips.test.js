import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { describe, it } from "node:test";
import { LIMITS } from "../../rules/limits.js";
import { JPEG, PNG, slipFile, slipForm } from "../support/images.js";
import { outcomeOf, serveSmallCompany } from "../support/server.js";

describe("slips", () => {
    const server = serveSmallCompany();
    const { as } = server;
    const upload = body => as.rahim("POST /slips", body);
    const roundTrip = async bytes =>
        as.rahim(`GET ${(await upload(slipForm(bytes))).body.url}`);

    it("serves an image under its true type, whatever the upload claimed", async () => {
        const { headers, body } = await roundTrip(PNG);
        assert.equal(headers.get("content-type"), "image/png");
        assert.equal(headers.get("x-content-type-options"), "nosniff");
        assert.deepEqual(body, PNG);
    });

    it("gives back 5 MB to the byte, and refuses one more", async () => {
        const largest = Buffer.concat([
            JPEG,
            randomBytes(LIMITS.slipBytes - JPEG.length),
        ]);
        assert.ok((await roundTrip(largest)).body.equals(largest));
        const reply = await upload(
            slipForm(Buffer.concat([largest], LIMITS.slipBytes + 1)),
        );
        assert.equal(outcomeOf(reply), "413 file tooManyBytes");
    });

    it("refuses a far larger one before it has arrived", async t => {
        const sending = request(`${server.urls[0]}/slips`, {
            method: "POST",
            headers: {
                authorization: `Bearer ${server.tokens.rahim}`,
                "content-type": "multipart/form-data; boundary=b",
                "content-length": 2 * LIMITS.slipBytes,
            },
        });
        t.after(() => sending.destroy());
        sending.flushHeaders();
        const [reply] = await once(sending, "response");
        assert.equal(
            outcomeOf({ status: reply.statusCode, body: await json(reply) }),
            "413 file tooManyBytes",
        );
    });

    it("refuses what is not a whole JPEG or PNG", async () => {
        const page = Buffer.from("<html><script>alert(1)</script></html>");
        const spoiled = [JPEG, PNG].flatMap(image => [
            Buffer.concat([image.subarray(0, 8), page]),
            image.subarray(0, 3),
            image.subarray(0, -20),
        ]);
        for (const bytes of ["", "GIF89a", page, ...spoiled]) {
            assert.equal(
                outcomeOf(await upload(slipForm(bytes))),
                "422 file notAnImage",
            );
        }
    });

    it("refuses a broken upload", async () => {
        const part =
            '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
        const type = "multipart/form-data; boundary=b";
        const twoFiles = slipForm();
        twoFiles.append("file", slipFile());
        const broken = [
            undefined,
            { file: "text" },
            twoFiles,
            new FormData(),
            new Blob([part], { type: "multipart/form-data" }),
            ...[
                [],
                ["no boundary"],
                [part.slice(0, 30)],
                [part],
                [part, JPEG],
            ].map(parts => new Blob(parts, { type })),
        ];
        for (const body of broken) {
            assert.match(
                outcomeOf(await upload(body)),
                /^400 file (malformed|required)$/,
            );
        }
    });
});
