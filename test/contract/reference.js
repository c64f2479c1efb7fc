import assert from "node:assert/strict";
import { it } from "node:test";
import { orderBody } from "../support/orderBodies.js";
import { createSmallCompany } from "../support/smallCompany.js";

const idsOf = rows => rows.map(({ id }) => id);
const sectionsOf = ({ cursor, user, ...sections }) => sections;

export const referenceCases = world => {
    it("sends every section at first, retired rows included", async () => {
        const { zones, users, orders, slips, ...company } =
            createSmallCompany();
        assert.deepEqual(sectionsOf(await world.rahim.getReference()), {
            ...company,
            products: company.products.map(({ stock, ...product }) => product),
            stock: Object.fromEntries(
                company.products.map(({ id, stock }) => [id, stock]),
            ),
            dealers: company.dealers.filter(({ id }) => id === "rahimCo"),
            locations: company.locations.filter(
                ({ dealerId }) => dealerId === "rahimCo",
            ),
        });
    });

    it("sorts names whatever their case", async () => {
        await world.update("banks", "riverBank", "name", "HSBC");
        const { banks } = await world.rahim.getReference();
        assert.deepEqual(
            banks.map(({ name }) => name),
            ["Hill Bank", "HSBC"],
        );
    });

    it("gives a ZI the dealers and locations of the zone", async () => {
        const north = await world.northZi.getReference();
        const south = await world.southZi.getReference();
        assert.deepEqual(idsOf(north.dealers), ["karimCo", "rahimCo"]);
        assert.equal(north.locations.length, 4);
        assert.deepEqual(idsOf(south.dealers), ["salmaCo"]);
        assert.deepEqual(idsOf(south.locations), ["salmaShop"]);
    });

    it("then sends only the sections that changed", async () => {
        let { cursor } = await world.rahim.getReference();
        const refresh = async () => {
            const reply = await world.rahim.getReference(cursor);
            cursor = reply.cursor;
            return Object.keys(sectionsOf(reply));
        };
        assert.deepEqual(await refresh(), []);
        await world.rahim.placeOrder(orderBody());
        assert.deepEqual(await refresh(), ["stock"]);
        await world.update("products", "tile", "dealerPrice", 260.5);
        assert.deepEqual(await refresh(), ["products"]);
        await world.update("locations", "karimShop", "name", "Not Rahim's");
        assert.deepEqual(await refresh(), []);
    });

    it("sends a user's own rows against another user's cursor", async () => {
        const { cursor } = await world.rahim.getReference();
        const reply = await world.karim.getReference(cursor);
        assert.deepEqual(idsOf(reply.dealers), ["karimCo"]);
        assert.deepEqual(idsOf(reply.locations), ["karimShop"]);
    });

    it("sends everything against a cursor that it does not know", async () => {
        assert.deepEqual(
            await world.rahim.getReference("2027-01-01T00:00:00Z"),
            await world.rahim.getReference(),
        );
    });

    it("keeps a reservation under a new stock figure, and shows no less than 0", async () => {
        await world.rahim.placeOrder(orderBody({ scarce: 7 }));
        await world.update("products", "scarce", "stock", 20);
        assert.equal((await world.karim.getReference()).stock.scarce, 13);
        await world.update("products", "scarce", "stock", 5);
        assert.equal((await world.karim.getReference()).stock.scarce, 0);
    });
};
