// SIMULATION_RUNS and SIMULATION_SEED make the search longer, or a different one.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { play } from "./simulation/play.js";
import { script } from "./simulation/script.js";

const numRuns = Number(process.env.SIMULATION_RUNS ?? 300);
const seed = Number(process.env.SIMULATION_SEED ?? 1);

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
            {
                action: "order",
                n: 2,
                events: Array(count).fill({ pace: "slow" }),
            },
            { action: "kill", events: [] },
        ];
        endings.push(...(await play(steps, timers)));
    }

    const stages = endings.filter((ending, at) => ending !== endings[at - 1]);
    assert.deepEqual(stages, ["neverSaved", "draft", "placed"]);
});
