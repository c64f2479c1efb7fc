import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { orderBody, ziLine } from "../support/orderBodies.js";
import { outcomeOf, rawJson, serveSmallCompany } from "../support/server.js";

// As JSON text, since JavaScript cannot write 1e999.
const NEVER_RIGHT = ["true", "1e999", '"a\\u0000b"', '"\\ud83d"', "[[]]"];
const SELDOM_RIGHT = ["null", '""', "-1", "1e308", "{}", '"__proto__"'];

const pathsIn = (value, prefix = "") =>
    Object.entries(typeof value === "object" && value ? value : {}).flatMap(
        ([key, inner]) => [prefix + key, ...pathsIn(inner, `${prefix}${key}.`)],
    );

const withValue = (body, path, json) => {
    const copy = structuredClone(body);
    const keys = path.split(".");
    const last = keys.pop();
    keys.reduce((inner, key) => inner[key], copy)[last] = "HERE";
    return rawJson(JSON.stringify(copy).replace('"HERE"', json));
};

describe("malformed input", () => {
    const { as } = serveSmallCompany();

    /** `prepare()` gives `[caller, route, body]`, and runs again after a success. */
    const spoilEachField = async prepare => {
        let [call, route, body] = await prepare();
        for (const path of pathsIn(body)) {
            for (const json of [...NEVER_RIGHT, ...SELDOM_RIGHT]) {
                const reply = await call(route, withValue(body, path, json));
                const outcome = outcomeOf(reply);
                const isRight = NEVER_RIGHT.includes(json)
                    ? outcome.startsWith(`400 ${path}`)
                    : reply.status < 500;
                assert.ok(isRight, `${path} = ${json} gave ${outcome}`);
                if (reply.status < 300) {
                    [call, route, body] = await prepare();
                }
            }
        }
    };
    const place = async () =>
        (await as.rahim("POST /orders", orderBody({ tile: 1 }))).body;

    it("in any field of an order", () =>
        spoilEachField(() => [
            as.rahim,
            "POST /orders",
            orderBody({ tile: 1 }),
        ]));

    it("in any field of a ZI's edit", () =>
        spoilEachField(async () => {
            const { id, version, lines } = await place();
            const { id: unused, locationId, createdAt, ...edit } = orderBody();
            edit.lines = [
                { id: lines[0].id, approvedQty: 1 },
                { ...ziLine("basin", 1), unitPrice: 100 },
            ];
            return [
                as.northZi,
                `POST /orders/${id}/approve`,
                { ...edit, version, ziNote: "" },
            ];
        }));

    it("in any field of a cancellation", () =>
        spoilEachField(async () => [
            as.northZi,
            `POST /orders/${(await place()).id}/cancel`,
            { version: 1, reason: "No" },
        ]));

    it("in any field of a sign-in or a password change", async () => {
        await spoilEachField(() => [
            as.nobody,
            "POST /auth/login",
            { employeeId: "D-2", password: "a" },
        ]);
        await spoilEachField(() => [
            as.rahim,
            "POST /auth/password",
            { currentPassword: "a", newPassword: "b" },
        ]);
    });

    it("that only looks right is never converted", async () => {
        const body = orderBody();
        const lookalikes = [
            ["id", "ABCDEF00-0000-4000-8000-000000000000"],
            ["id", `urn:uuid:${body.id}`],
            ["attemptId", "1"],
            ["lines.0.requestedQty", "3"],
            ["payments.0.amount", "950"],
            ["payments.0.refNo", 17],
            ["payments", body.payments[0]],
            ["remarks", ["text"]],
            ["createdAt", "2027-02-30T00:00:00Z"],
            ["createdAt", "2027-01-01T23:59:60Z"],
            ["createdAt", "0000-01-01T00:00:00Z"],
            ["createdAt", "2027-01-01T00:00:00"],
        ];
        for (const [path, value] of lookalikes) {
            const reply = await as.rahim(
                "POST /orders",
                withValue(body, path, JSON.stringify(value)),
            );
            assert.equal(outcomeOf(reply), `400 ${path} malformed`);
        }
    });

    it("in place of a body", async () => {
        const texts = [
            "",
            "{",
            "null",
            "[]",
            '{"__proto__":{}}',
            "[".repeat(1e5),
            Buffer.from([0x22, 0xff, 0x22]),
        ];
        const others = ["text/plain", "text/xml", "", ";"].map(
            type => new Blob(["{}"], { type }),
        );
        for (const body of [
            undefined,
            new FormData(),
            ...texts.map(rawJson),
            ...others,
        ]) {
            assert.equal(
                outcomeOf(await as.rahim("POST /orders", body)),
                "400 body malformed",
            );
        }
        assert.equal(
            outcomeOf(await as.rahim("POST /orders", {})),
            "400 id required",
        );
    });

    it("in an address", async () => {
        const outcomes = {
            "/orders/17": "400 id malformed",
            "/orders/%00": "400 id malformed",
            "/slips/..%2Fhealth": "400 id malformed",
            "/orders/%zz": "400 url malformed",
            [`/orders/${"a".repeat(200)}`]: "400 url malformed",
            "/orders?period=decade": "400 period notAChoice",
            "/orders?status=draft": "400 status notAChoice",
            "/orders?dealerId=%00": "400 dealerId badCharacter",
            "/orders?dealerId=a&dealerId=b": "400 dealerId malformed",
            "/orders?dealerId='+OR+true+--": "200",
            "/orders?period=custom&from=2027-01-01": "422 to required",
            "/orders?period=custom&from=2027-01-01&to=2027-13-01":
                "422 to notADay",
            "/orders?cursor=abc": "400 cursor malformed",
            "/queue?cursor=1-99999999999": "400 cursor malformed",
            "/queue?cursor=9999999999999-999999999": "200",
            "/reference?since=a&since=b": "400 since malformed",
            "/nothing": "404 notFound",
        };
        for (const [path, outcome] of Object.entries(outcomes)) {
            assert.equal(
                outcomeOf(await as.northZi(`GET ${path}`)),
                outcome,
                path,
            );
        }
    });

    it("gets a refusal that says what was expected", async () => {
        const { body } = await as.rahim(
            "POST /orders",
            orderBody({ tile: "3" }),
        );
        assert.deepEqual(body, {
            code: "badRequest",
            message:
                "The request is malformed: lines.0.requestedQty (malformed, expected number)",
            faults: [
                {
                    path: "lines.0.requestedQty",
                    code: "malformed",
                    expected: "number",
                },
            ],
            lineIds: [],
        });
    });
});
