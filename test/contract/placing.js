import assert from "node:assert/strict";
import { it } from "node:test";
import {
    allocation,
    karimsBody,
    line,
    orderBody,
    payment,
} from "../support/orderBodies.js";
import { assertRefused } from "./assertRefused.js";

const paidWith = changes => ({ payments: [payment(950, changes)] });
const cheque = refNo => payment(475, { type: "cheque", refNo });

const BROKEN_RULES = [
    ["locationId retired", { locationId: "karimShop" }],
    ["locationId retired", { locationId: "rahimClosed" }],
    ["locationId required", { locationId: null }],
    ["lines.0.requestedQty aboveStock", { lines: [line("soldOut", 1)] }],
    ["lines.0.requestedQty notPositive", { lines: [line("tile", 0)] }],
    ["lines.0.requestedQty notWhole", { lines: [line("tile", 1.5)] }],
    ["lines.0.productId retired", { lines: [line("retired", 1)] }],
    ["lines.0.productId retired", { lines: [line("unpriced", 1)] }],
    ["lines.0.productId retired", { lines: [line("unknown", 1)] }],
    [
        "lines.1.productId duplicate",
        { lines: [line("tile", 1), line("tile", 2)] },
    ],
    ["payments noPayment", { payments: [], allocations: [] }],
    ["payments.0.refNo required", paidWith({ type: "cheque", refNo: " " })],
    [
        "payments.1.refNo duplicateReference",
        { payments: [cheque("007"), cheque("০০৭")] },
    ],
    ["payments.0.type notAChoice", paidWith({ type: "barter", refNo: "1" })],
    ["payments.0.accountId required", paidWith({ accountId: null })],
    ["payments.0.branchId wrongBank", paidWith({ branchId: "hillBranch" })],
    ["payments.0.amount tooManyDecimals", paidWith({ amount: 950.001 })],
    ["allocations unbalanced", { allocations: [allocation(900)] }],
    [
        "allocations.1.amount negative",
        { allocations: [allocation(1000), allocation(-50, "sanitaryArea")] },
    ],
    [
        "allocations.0.creditAreaId retired",
        { allocations: [allocation(950, "southArea")] },
    ],
    ["transportType required", { transportType: null }],
    ["deliveryAddress required", { deliveryAddress: " " }],
];

export const placingCases = world => {
    const place = body => world.rahim.placeOrder(body);
    const stock = async () => (await world.rahim.getReference()).stock;

    it("accepts an order, and works out all that a dealer may not say", async () => {
        const body = orderBody(
            { tile: 3 },
            { remarks: 'Rahim\'s "জরুরি" 🚚\n\\ $1; --' },
        );
        const order = await place({
            ...body,
            total: 1,
            status: "approved",
            dealerId: "karimCo",
        });

        assert.deepEqual(order, {
            ...body,
            number: order.number,
            dealerId: "rahimCo",
            dealerName: "Rahim Traders",
            zoneId: "north",
            locationName: "Rahim Shop",
            status: "pending",
            lines: [
                {
                    ...body.lines[0],
                    code: "T-250",
                    nameEn: "Floor Tile",
                    nameBn: "ফ্লোর টাইলস",
                    unit: "pcs",
                    approvedQty: null,
                    addedBy: "dealer",
                    lineTotal: 750,
                    maxQty: 1000,
                },
            ],
            total: 750,
            paidTotal: 950,
            allocatedTotal: 950,
            ziNote: "",
            cancelReason: null,
            submittedAt: world.now,
            decidedAt: null,
            decidedBy: null,
            version: 1,
            events: [
                {
                    from: "queued",
                    to: "pending",
                    by: "rahim",
                    byName: "Abdur Rahim",
                    at: world.now,
                },
            ],
        });
        assert.match(order.number, /^FM-\d{6}$/);
        assert.deepEqual(await world.rahim.getOrder(body.id), order);
        assert.equal((await stock()).tile, 997);
    });

    it("accepts a payment with no lines and no delivery", async () => {
        const order = await place(
            orderBody({}, { transportType: null, deliveryAddress: "" }),
        );
        assert.deepEqual([order.total, order.paidTotal], [0, 950]);
        assert.deepEqual(await world.northZi.getOrder(order.id), order);
    });

    it("refuses each broken rule by its field, and stores nothing", async () => {
        for (const [fault, changes] of BROKEN_RULES) {
            await assertRefused(
                place({ ...orderBody(), ...changes }),
                `422 ${fault}`,
            );
        }
        assert.equal((await world.rahim.countOrders()).pending, 0);
    });

    it("reserves all lines or none, and frees a refused id", async () => {
        const body = orderBody({ tile: 5, scarce: 11 });
        const { lineIds, faults } = await assertRefused(
            place(body),
            "422 lines.1.requestedQty aboveStock",
        );
        assert.deepEqual(lineIds, [body.lines[1].id]);
        assert.equal(faults[0].available, 10);
        assert.equal((await stock()).tile, 1000);

        body.lines[1].requestedQty = 10;
        assert.equal((await place(body)).status, "pending");
    });

    it("keeps a line as it was accepted", async () => {
        const order = await place(orderBody());
        await world.update("products", "tile", "dealerPrice", 999);
        await world.update("products", "tile", "code", "T-NEW");
        assert.deepEqual(await world.rahim.getOrder(order.id), order);
    });

    it("answers a replay with the order as it now stands", async () => {
        const body = orderBody({ scarce: 10 });
        assert.deepEqual(await place(body), await place(body));

        const approved = await world.northZi.approveOrder(body.id, {
            version: 1,
            remarks: "Corrected",
        });
        await world.update("products", "scarce", "active", false);
        assert.deepEqual(await place(body), approved);
    });

    it("refuses the same id with other content, or from another dealer", async () => {
        const body = karimsBody();
        await world.karim.placeOrder(body);
        await assertRefused(
            world.karim.placeOrder({ ...body, remarks: "More" }),
            "409 orderIdTaken",
        );
        await assertRefused(place(body), "409 orderIdTaken");
        await assertRefused(world.northZi.placeOrder(body), "409 orderIdTaken");
    });

    it("takes no order from a ZI", async () => {
        await assertRefused(
            world.northZi.placeOrder(orderBody()),
            "403 forbidden",
        );
    });

    it("hides an order from other dealers and other zones", async () => {
        const { id } = await place(orderBody());
        await assertRefused(world.karim.getOrder(id), "404 notFound");
        await assertRefused(world.southZi.getOrder(id), "404 notFound");
        await assertRefused(
            world.rahim.getOrder(orderBody().id),
            "404 notFound",
        );
    });
};
