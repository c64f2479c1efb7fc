import assert from "node:assert/strict";
import { Refusal } from "../../rules/refusal.js";
import { outcomeOf } from "../support/server.js";

/** `outcome` is as `outcomeOf` words it. Gives the refusal. */
export const assertRefused = async (call, outcome) => {
    const error = await call.then(
        () => assert.fail(`Accepted, but expected ${outcome}`),
        thrown => thrown,
    );
    assert.ok(error instanceof Refusal, error);
    assert.equal(outcomeOf({ status: error.status, body: error }), outcome);
    return error;
};
