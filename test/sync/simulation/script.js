import fc from "fast-check";

// A fault that needs five particular steps in a row is too rare among all of
// them, so most runs draw on a few that bear on one another. Numbers are weights.
const THEMES = {
    everything: {
        actions: {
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
        },
        fates: {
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
        },
    },
    latePosts: {
        actions: {
            order: 2,
            mend: 4,
            remove: 1,
            sendNow: 6,
            sellOut: 5,
            deliverLate: 2,
        },
        fates: { works: 6, lateRequest: 3, lostReply: 1, cutShort: 1 },
    },
    badDisk: {
        actions: {
            order: 3,
            mend: 3,
            reopen: 1,
            remove: 1,
            sendNow: 1,
            wait: 6,
            kill: 2,
        },
        fates: { works: 4, cutShort: 6, diskFull: 1, diskUnsure: 3 },
    },
    sharedPhone: {
        actions: {
            order: 4,
            mend: 2,
            reopen: 3,
            remove: 2,
            changeUser: 3,
            expireSessions: 1,
            setStock: 2,
            kill: 1,
        },
        fates: { works: 6, lostReply: 1 },
    },
};

const weighted = weightByValue =>
    fc.constantFrom(
        ...Object.entries(weightByValue).flatMap(([value, weight]) =>
            Array(weight).fill(value),
        ),
    );

const listOf = (fields, maxLength) =>
    fc.array(fc.record(fields), { maxLength, size: "max" });

const scriptOf = ({ actions, fates }) => {
    const pace = weighted({ quick: 2, slow: 1 });
    const events = listOf(
        { pick: fc.nat(11), fate: weighted(fates), pace },
        10,
    );
    return listOf({ action: weighted(actions), n: fc.nat(83), events }, 60);
};

/** Steps of one action, and then some of the waiting events, each with its fate. */
export const script = fc.noBias(
    fc.oneof(...Object.values(THEMES).map(scriptOf)),
);
