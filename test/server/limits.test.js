import assert from "node:assert/strict";
import { describe, it } from "node:test";
import pg from "pg";
import { LIMITS } from "../../rules/limits.js";
import {
    allocation,
    line,
    orderBody,
    payment,
} from "../support/orderBodies.js";
import { outcomeOf, rawJson, serveSmallCompany } from "../support/server.js";

const many = (length, make) => Array.from({ length }, (_, at) => make(at + 1));
const linesOf = count => ({ lines: many(count, at => line(`p${at}`, 1)) });
const paying = amounts => ({
    payments: amounts.map(amount => payment(amount)),
    allocations: [allocation(amounts.reduce((sum, amount) => sum + amount))],
});

// Each is the limit, the changes that reach a given size, and the first fault past it.
const ORDER_LIMITS = [
    [LIMITS.lines, linesOf, "lines tooMany"],
    [
        LIMITS.payments,
        count => paying(many(count, at => at)),
        "payments tooMany",
    ],
    [
        LIMITS.quantity,
        count => ({ lines: [line("p1", count)] }),
        "lines.0.requestedQty tooLarge",
    ],
    [LIMITS.amount, amount => paying([amount]), "payments.0.amount tooLarge"],
    [
        LIMITS.referenceLength,
        length => ({ payments: [payment(950, { refNo: "0".repeat(length) })] }),
        "payments.0.refNo tooLong",
    ],
    ...["remarks", "deliveryAddress", "loadingInstructions"].map(field => [
        LIMITS.textLength,
        length => ({ [field]: "🚚".repeat(length) }),
        `${field} tooLong`,
    ]),
];

describe("limits", () => {
    const server = serveSmallCompany();
    const place = changes =>
        server.as.rahim("POST /orders", orderBody({}, changes));
    const addProducts = () =>
        server.sql(`
            INSERT INTO products (id, code, name_en, category_id, dealer_price, stock)
            SELECT 'p' || n, n, n, 'tiles', 1, 2000000000 FROM generate_series(1, 501) n`);

    for (const [limit, sized, fault] of ORDER_LIMITS) {
        it(`takes ${limit}, and past it answers ${fault}`, async () => {
            await addProducts();
            const { status, body } = await place(sized(limit));
            assert.equal(status, 201);
            assert.deepEqual(
                (await server.as.rahim(`GET /orders/${body.id}`)).body,
                body,
            );

            const refused = await place(sized(limit + 1));
            assert.equal(outcomeOf(refused).split(",")[0], `422 ${fault}`);
            assert.equal(refused.body.faults[0].max, limit);
        });
    }

    it("refuses a total past the limit, though each part is within it", async () => {
        await server.sql("UPDATE products SET dealer_price = $1", [
            LIMITS.amount,
        ]);
        const lines = [{ ...line("tile", 2), unitPrice: LIMITS.amount }];
        assert.equal(outcomeOf(await place({ lines })), "422 total tooLarge");
        assert.match(
            outcomeOf(await place(paying([LIMITS.amount, 1]))),
            /paidTotal tooLarge/,
        );
    });

    it("holds a ZI to the same limits", async () => {
        const { id, version } = (await place({})).body;
        const long = "ক".repeat(LIMITS.textLength + 1);
        const decide = async (action, edit) =>
            outcomeOf(
                await server.as.northZi(`POST /orders/${id}/${action}`, {
                    version,
                    ...edit,
                }),
            );
        assert.equal(
            await decide("approve", linesOf(LIMITS.lines + 1)),
            "422 lines tooMany",
        );
        assert.equal(
            await decide("approve", { ziNote: long }),
            "422 ziNote tooLong",
        );
        assert.equal(
            await decide("cancel", { reason: long }),
            "422 reason tooLong",
        );
    });

    it("takes a body of 1 MB and no more", async () => {
        const post = size =>
            server.as.rahim(
                "POST /orders",
                rawJson(JSON.stringify(orderBody()).padEnd(size)),
            );
        assert.equal(outcomeOf(await post(LIMITS.bodyBytes)), "201");
        assert.equal(
            outcomeOf(await post(LIMITS.bodyBytes + 1)),
            "413 body tooManyBytes",
        );
    });

    it("runs as many statements for 500 lines as for one", async t => {
        await addProducts();
        const { mock } = t.mock.method(pg.Client.prototype, "query");
        const countStatements = async lineCount => {
            mock.resetCalls();
            const { id } = (await place(linesOf(lineCount))).body;
            const { body } = await server.as.northZi(
                `POST /orders/${id}/approve`,
            );
            assert.equal(body.lines.length, lineCount);
            return mock.callCount();
        };
        const forOne = await countStatements(1);
        assert.ok(forOne > 0);
        assert.equal(await countStatements(LIMITS.lines), forOne);
    });
});
