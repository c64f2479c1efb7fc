// The real services, in a world where nothing happens until the script says so.
// Each write, draft read and request waits as an event, and the script picks their
// order. A slow one takes effect in one event, and the app hears of it in another.
import { setImmediate } from "node:timers/promises";
import { createMemoryDevice } from "../../../dev/device/memoryDevice.js";
import { createMemoryApi } from "../../../dev/memoryApi/index.js";
import { refusal } from "../../../rules/refusal.js";
import { createServices } from "../../../src/Sync/services.js";
import { createSmallCompany } from "../../support/smallCompany.js";
import { cutShort } from "../support/cutShort.js";
import { interceptApi } from "../support/tapApi.js";

const company = createSmallCompany();

const refuse = code => Promise.reject(refusal(code));
const failDisk = () => Promise.reject(new Error("The disk failed"));

// What the app hears, by fate. Under any other fate the operation just works.
const WRITE_FATES = {
    diskFull: failDisk,
    diskUnsure: ({ perform }) => perform().then(failDisk),
};
const NETWORK_FATES = {
    lostRequest: () => refuse("unreachable"),
    lostReply: ({ perform }) => perform().finally(() => refuse("unreachable")),
    lateRequest: ({ performLater }) => {
        performLater();
        return refuse("unreachable");
    },
    serverFault: () => refuse("serverFault"),
    faultAfterCommit: ({ perform }) =>
        perform().finally(() => refuse("unavailable")),
    cutShort: ({ perform }) => perform(() => Promise.reject(cutShort())),
};

export const createWorld = ledger => {
    const api = createMemoryApi(company);
    const device = createMemoryDevice();
    let events = [];
    let life = null;

    const schedule = (owner, fates, perform) =>
        new Promise(resolve => {
            const performLater = () =>
                events.push({
                    isLate: true,
                    run: () => perform().catch(() => {}),
                });
            const run = ({ fate, pace }) => {
                const heard =
                    fates[fate]?.({ perform, performLater }) ?? perform();
                const tell = () => owner === life && resolve(heard);
                heard.catch(() => {});
                if (pace === "slow") {
                    events.push({ run: tell });
                } else {
                    tell();
                }
            };
            if (owner === life) {
                events.push({ run, isOnWire: fates === NETWORK_FATES });
            }
        });

    const readFates = {
        unreadable: () => {
            ledger.failRead();
            return failDisk();
        },
    };

    const deviceFor = owner => {
        const gate = (part, { reads = [], writes }) => {
            const gated = fates => name => [
                name,
                (...args) => schedule(owner, fates, () => part[name](...args)),
            ];
            return {
                ...part,
                ...Object.fromEntries(reads.map(gated(readFates))),
                ...Object.fromEntries(writes.map(gated(WRITE_FATES))),
            };
        };
        const slipFiles = {
            ...device.slipFiles,
            // Reading a real File would take turns that the script doesn't control.
            asUpload: async name => {
                await device.slipFiles.asUpload(name);
                return { name, arrayBuffer: async () => Buffer.from(name) };
            },
        };
        return {
            ...device,
            openStore: name =>
                gate(device.openStore(name), {
                    reads: name === "drafts" ? ["getItem", "getAllKeys"] : [],
                    writes: ["setMany", "removeMany"],
                }),
            vault: gate(device.vault, { writes: ["save", "clear"] }),
            slipFiles: gate(slipFiles, {
                reads: ["exists", "asUpload"],
                writes: ["remove"],
            }),
        };
    };

    const apiFor = owner =>
        interceptApi(api, (operation, [body], deliver) => {
            const onAnswer = ledger.watch(operation, body);
            return schedule(owner, NETWORK_FATES, (answer = deliver) =>
                onAnswer(answer()),
            );
        });

    /** Runs one of the waiting events. Resolves to false if there is none. */
    const runEvent = async ({ pick = 0, isLate = false, ...how } = {}) => {
        await setImmediate();
        const waiting = events.filter(
            event => Boolean(event.isLate) === isLate,
        );
        const event = waiting[pick % waiting.length];
        events = events.filter(other => other !== event);
        event?.run(how);
        return Boolean(event);
    };

    // A request that has left the phone outlives the app. Nothing else does.
    const killAndRestart = () => {
        const killed = life;
        life = {};
        events = events.filter(({ isOnWire, isLate }) => isOnWire || isLate);
        killed?.services.stop(); // Only to end its timer: it can reach nothing now.
        life.services = createServices({
            api: apiFor(life),
            device: deviceFor(life),
        });
        life.services.start();
    };

    return {
        api,
        device,
        services: () => life.services,
        runEvent,
        killAndRestart,
    };
};
