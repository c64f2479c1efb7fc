// One suite for both APIs, so that what passes on the stand-in holds on the server.
import { beforeEach, describe } from "node:test";
import { createMemoryApi } from "../../dev/memoryApi/index.js";
import { createHttpApi } from "../../src/Api/index.js";
import { serveSmallCompany } from "../support/server.js";
import { createSmallCompany } from "../support/smallCompany.js";
import { accountCases } from "./accounts.js";
import { attemptCases } from "./attempts.js";
import { listCases } from "./lists.js";
import { placingCases } from "./placing.js";
import { referenceCases } from "./reference.js";
import { reviewCases } from "./review.js";
import { slipCases } from "./slips.js";

const NOW = "2027-01-07T04:00:00.000Z";
const COLUMNS = { dealerPrice: "dealer_price" };

// Before each test, `world` gets: the `api`; a client for each user, by id; `now`,
// which a test may set; and `update(section, id, field, value)`, the back office.
const setUpServer = world => {
    const server = serveSmallCompany({ now: () => Date.parse(world.now) });
    beforeEach(() => {
        world.api = createHttpApi({ baseUrl: server.urls[0] });
        world.update = (table, id, field, value) =>
            server.sql(
                `UPDATE ${table} SET ${COLUMNS[field] ?? field} = $2 WHERE id = $1`,
                [id, value],
            );
        for (const [id, token] of Object.entries(server.tokens)) {
            world[id] = world.api.withToken(token);
        }
    });
};

const setUpMemory = world =>
    beforeEach(async () => {
        const company = createSmallCompany();
        const api = createMemoryApi(company, { now: () => world.now });
        world.api = api;
        world.update = (section, id, field, value) =>
            api.backOffice.update(section, id, { [field]: value });
        for (const user of company.users) {
            world[user.id] = api.withToken((await api.signIn(user)).token);
        }
    });

const describeApi = (name, setUp) =>
    describe(name, () => {
        const world = {};
        setUp(world);
        beforeEach(() => {
            world.now = NOW;
        });
        describe("accounts", () => accountCases(world));
        describe("reference data", () => referenceCases(world));
        describe("slips", () => slipCases(world));
        describe("placing", () => placingCases(world));
        describe("attempts", () => attemptCases(world));
        describe("review", () => reviewCases(world));
        describe("lists", () => listCases(world));
    });

describeApi("the client, Fastify and PostgreSQL", setUpServer);
describeApi("the in-memory API", setUpMemory);
