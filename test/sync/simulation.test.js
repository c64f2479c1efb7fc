// SIMULATION_RUNS and SIMULATION_SEED make the search longer, or a different one.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { play } from "./simulation/play.js";

const numRuns = Number(process.env.SIMULATION_RUNS ?? 300);
const seed = Number(process.env.SIMULATION_SEED ?? 1);

const weighted = weightByValue =>
    fc.constantFrom(
        ...Object.entries(weightByValue).flatMap(([value, weight]) =>
            Array(weight).fill(value),
        ),
    );

const action = weighted({
    order: 10,
    write: 1,
    edit: 3,
    submit: 2,
    mend: 4,
    reopen: 4,
    remove: 4,
    sendNow: 3,
    wait: 3,
    foreground: 1,
    setNetwork: 2,
    kill: 4,
    changeUser: 3,
    loseSlipFile: 1,
    expireSessions: 1,
    setStock: 3,
    setPrice: 1,
    forgetUploads: 1,
    deliverLate: 2,
});

const fate = weighted({
    works: 40,
    lostRequest: 3,
    lostReply: 9,
    lateRequest: 6,
    serverFault: 3,
    faultAfterCommit: 3,
    cutShort: 3,
    diskFull: 3,
    diskUnsure: 3,
    unreadable: 1,
});

const listOf = (fields, maxLength) =>
    fc.array(fc.record(fields), { maxLength, size: "max" });

const script = fc.noBias(
    listOf(
        {
            action,
            n: fc.nat(83),
            events: listOf({ pick: fc.nat(11), fate }, 16),
        },
        50,
    ),
);

const mockTimers = t => {
    t.mock.timers.enable({ apis: ["setTimeout"] });
    return t.mock.timers;
};

test("whatever goes wrong, no order is lost, doubled, out of turn or sent by another user", async t => {
    const timers = mockTimers(t);
    const countByEnding = {};

    await fc.assert(
        fc.asyncProperty(script, async steps => {
            for (const ending of await play(steps, timers)) {
                countByEnding[ending] = (countByEnding[ending] ?? 0) + 1;
            }
        }),
        { numRuns, seed },
    );

    t.diagnostic(`Orders by ending: ${JSON.stringify(countByEnding)}`);
    for (const ending of ["placed", "returned", "deleted"]) {
        assert.ok(countByEnding[ending] > 0, `no order ended as ${ending}`);
    }
});

test("an order with two slips survives a kill after each event of its sending", async t => {
    const timers = mockTimers(t);
    const endings = [];

    for (let count = 0; count <= 50; count += 1) {
        const steps = [
            { action: "order", n: 2, events: Array(count).fill({}) },
            { action: "kill", events: [] },
        ];
        endings.push(...(await play(steps, timers)));
    }

    const stages = endings.filter((ending, at) => ending !== endings[at - 1]);
    assert.deepEqual(stages, ["neverSaved", "draft", "placed"]);
});
