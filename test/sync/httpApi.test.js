import assert from "node:assert/strict";
import { test } from "node:test";
import { refusal } from "../../rules/refusal.js";
import { createHttpApi } from "../../src/Api/index.js";
import { LOGIN_PAGE, serve } from "./support/httpServer.js";

const clientOf = async (t, answer) =>
    createHttpApi({ baseUrl: await serve(t, answer) }).withToken("secret");

const FOREIGN_REPLIES = {
    "a dropped connection": null,
    "a page with 200": [200, LOGIN_PAGE],
    "a page with 401": [401, LOGIN_PAGE],
    "a proxy's JSON with 200": [200, { ok: true }],
    "a proxy's JSON with 422": [422, { code: "blocked", message: "Blocked" }],
};

for (const [name, reply] of Object.entries(FOREIGN_REPLIES)) {
    test(`every call takes ${name} as no answer`, async t => {
        const api = createHttpApi({ baseUrl: await serve(t, () => reply) });
        const { slipSource, ...calls } = api.withToken("secret");

        for (const call of [api.signIn, ...Object.values(calls)]) {
            await assert.rejects(call({}, {}), {
                name: "Refusal",
                code: "unreachable",
                status: 0,
            });
        }
    });
}

test("another order in the reply is no answer", async t => {
    const client = await clientOf(t, () => [
        201,
        { id: "other", status: "pending" },
    ]);

    await assert.rejects(client.placeOrder({ id: "mine" }), {
        code: "unreachable",
    });
});

test("our server's refusal arrives whole", async t => {
    const sent = refusal("invalid", [
        {
            path: "lines.0.requestedQty",
            code: "aboveStock",
            available: 3,
            lineId: "a",
        },
    ]);
    const client = await clientOf(t, () => [sent.status, sent]);

    await assert.rejects(client.placeOrder({ id: "mine" }), sent);
});

test("a slip goes as multipart, with the token", async t => {
    let seen;
    const client = await clientOf(t, request => {
        seen = request;
        return [201, { url: "/slips/a" }];
    });

    await client.uploadSlip(
        new File(["photo"], "a.jpg", { type: "image/jpeg" }),
    );

    assert.equal(seen.headers.authorization, "Bearer secret");
    assert.match(
        seen.headers["content-type"],
        /^multipart\/form-data; boundary=/,
    );
    assert.match(seen.body, /filename="a.jpg"/);
});

test("the image loader gets the token only for our server's slips", () => {
    const baseUrl = "https://orders.example/api/";
    const { slipSource } = createHttpApi({ baseUrl }).withToken("secret");

    assert.deepEqual(slipSource("/slips/a-1"), {
        uri: "https://orders.example/api/slips/a-1",
        headers: { Authorization: "Bearer secret" },
    });
    for (const url of [
        null,
        "https://other.example/slips/a",
        "//other.example/slips/a",
        "/slips/../a",
    ]) {
        assert.equal(slipSource(url), null);
    }
});
