import { decode, encode } from "./formats.js";
import { createTurns } from "./turns.js";

// Each store is a database of its own, so that damage to what can be fetched
// again never reaches the drafts.
const STORE_NAMES = {
    drafts: "drafts",
    reference: "reference",
    prefs: "app",
    history: "app",
    habits: "app",
};

/**
 * One kind of stored value, of one user or of the whole phone. Writes land in
 * the order asked for. A closed shelf refuses them, so that a sign-in that has
 * ended cannot write over the next one.
 */
export const openShelf = (device, kind, owner = "phone") => {
    const store = device.openStore(STORE_NAMES[kind]);
    const prefix = `${kind}/${encodeURIComponent(owner)}/`;
    const inTurn = createTurns();
    let isClosed = false;

    const whileOpen = async task => {
        if (isClosed) {
            throw new Error(`The ${kind} of an ended sign-in cannot change`);
        }
        await inTurn(task);
    };

    const read = async key => {
        const text = await store.getItem(prefix + key);
        return text === null ? null : decode(kind, text);
    };

    const encodeAll = valueByKey =>
        Object.fromEntries(
            Object.entries(valueByKey).map(([key, value]) => [
                prefix + key,
                encode(kind, value),
            ]),
        );

    return {
        keys: async () =>
            (await store.getAllKeys())
                .filter(key => key.startsWith(prefix))
                .map(key => key.slice(prefix.length)),
        read,
        /** For values that the app can do without: an unreadable one is null. */
        readEach: keys =>
            Promise.all(keys.map(key => read(key).catch(() => null))),
        /** Writes all of the values, or none. */
        write: valueByKey =>
            whileOpen(() => store.setMany(encodeAll(valueByKey))),
        remove: keys =>
            whileOpen(() => store.removeMany(keys.map(key => prefix + key))),
        /** Resolves once the writes already asked for have ended. */
        close: () => {
            isClosed = true;
            return inTurn(() => {});
        },
    };
};

/**
 * Gives `save(valueByKey)`, which reports a failure as the store's `saveFailed`.
 * What failed is written with the next save, which may be of nothing.
 */
export const createSaver = (shelf, store) => {
    let unsaved = null;
    return async valueByKey => {
        if (!valueByKey && !unsaved) {
            return;
        }
        const batch = { ...unsaved, ...valueByKey };
        unsaved = batch;
        try {
            await shelf.write(batch);
            unsaved = unsaved === batch ? null : unsaved;
            store.setState({ saveFailed: false });
        } catch {
            store.setState({ saveFailed: true });
        }
    };
};
