import assert from "node:assert/strict";
import { setImmediate } from "node:timers/promises";
import { createActions, USER_IDS } from "./actions.js";
import { createLedger } from "./ledger.js";
import { checkMoment, checkPromises } from "./promises.js";
import { createWorld } from "./world.js";

const MINUTE = 60_000;
const MOST_EVENTS = 5000;

/**
 * Plays a script of `{ action, n, events }` steps, lets everything work again,
 * and checks the result. `timers` are the test's mock timers.
 */
export const play = async (script, timers) => {
    const ledger = createLedger();
    const world = createWorld(ledger);
    const { actions, signInAs, signInIfAsked } = createActions(world, ledger);
    const account = () => world.services().session.getState().account;
    actions.wait = () => timers.tick(MINUTE);

    const visibleDrafts = () => account()?.drafts.getState().drafts ?? [];

    const runEvent = event => {
        checkMoment(world, ledger, account());
        return world.runEvent(event);
    };

    const runAll = async event => {
        for (let count = 0; await runEvent(event); count += 1) {
            assert.ok(count < MOST_EVENTS, "never comes to rest");
        }
    };

    world.killAndRestart();
    await runAll();
    signInIfAsked();
    await runAll();

    for (const { action, n, events } of script) {
        actions[action](n);
        for (const event of events) {
            await runEvent(event);
        }
        await setImmediate();
        signInIfAsked();
    }

    // Nobody touches the phone here: the queue must empty by itself.
    world.device.network.set(true);
    await runAll({ isLate: true });
    await runAll();
    actions.wait();
    await runAll();
    assert.ok(
        visibleDrafts().every(({ status }) => status === "draft"),
        "the queue stopped",
    );

    world.killAndRestart();
    await runAll();
    const drafts = [];
    for (const userId of USER_IDS) {
        signInAs(userId);
        await runAll();
        drafts.push(...visibleDrafts());

        const whole = account().client.getReference();
        await runAll();
        const { cursor, user, ...data } = await whole;
        assert.deepEqual(
            account().reference.getState().data,
            data,
            "the reference data is wrong",
        );
    }
    world.services().stop();
    return checkPromises(world, ledger, drafts);
};
