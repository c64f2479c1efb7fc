import { createStore } from "zustand/vanilla";
import { createSlipSweeper } from "./draftSlips.js";
import { openShelf } from "./shelf.js";
import { createDraftWriter, readDrafts } from "./storedDrafts.js";
import { createTurns } from "./turns.js";

const byAge = (one, other) =>
    Date.parse(one.createdAt) - Date.parse(other.createdAt);

/** One user's drafts, in memory and on disk, and the two ways to change one. */
export const createDraftList = (device, userId) => {
    const store = createStore(() => ({
        drafts: [],
        unreadableCount: 0,
        writeFailed: false,
    }));
    const all = () => store.getState().drafts;
    const find = id => all().find(draft => draft.id === id);

    const shelf = openShelf(device, "drafts", userId);
    const writer = createDraftWriter(shelf, {
        find,
        report: writeFailed => store.setState({ writeFailed }),
    });
    const slips = createSlipSweeper(device.slipFiles);
    const inTurn = createTurns();
    const knownIds = new Set();
    let unreadableIds = [];
    let isClosed = false;

    const note = draft => {
        knownIds.add(draft.id);
        slips.note(draft);
    };

    const show = (id, draft) => {
        if (draft) {
            note(draft);
        }
        const drafts = find(id)
            ? all().flatMap(held => (held.id === id ? (draft ?? []) : held))
            : all().concat(draft ?? []);
        store.setState({ drafts });
    };

    const catchUp = async () => {
        await writer.catchUp();
        // Otherwise the disk may still name a file that memory no longer does.
        if (writer.isInStep()) {
            await slips.sweep(all());
        }
    };

    const readUnknown = async () => {
        const found = await readDrafts(shelf, id => !knownIds.has(id));
        found.drafts.forEach(note);
        unreadableIds = found.unreadableIds;
        store.setState({
            drafts: [...all(), ...found.drafts].sort(byAge),
            unreadableCount: unreadableIds.length,
        });
    };

    /**
     * For a change that a kill may undo without harm. A null draft is removed.
     * Resolves to whether it was written.
     */
    const showThenWrite = async (id, draft) => {
        if (isClosed) {
            return false;
        }
        writer.markStale(id);
        show(id, draft);
        await inTurn(catchUp);
        return !writer.hasFailed(id);
    };

    /**
     * For a change of state, which nobody may act on before it is on disk. These
     * exclude one another. `decide(draft)` gives the next draft, null to remove
     * it, or false to refuse. Rejects, changing nothing, if the write fails.
     */
    const writeThenShow = async (id, decide) =>
        !isClosed &&
        inTurn(async () => {
            const draft = find(id);
            const next = draft ? decide(draft) : false;
            if (next === false) {
                return false;
            }
            if (next !== draft || writer.hasFailed(id)) {
                await writer.write(id, next);
            }
            if (next !== draft) {
                show(id, next);
            }
            await catchUp();
            return true;
        });

    /** Tries again whatever could not be written or read. */
    const retry = () =>
        inTurn(async () => {
            if (unreadableIds.length > 0) {
                await readUnknown();
            }
            await catchUp();
        });

    const close = async () => {
        isClosed = true;
        await inTurn(catchUp);
        await shelf.close();
    };

    return {
        store,
        all,
        find,
        /** Whether a draft has or had this id, readable or not. */
        isTaken: id => knownIds.has(id) || unreadableIds.includes(id),
        showThenWrite,
        writeThenShow,
        load: () => inTurn(readUnknown),
        retry,
        close,
    };
};
