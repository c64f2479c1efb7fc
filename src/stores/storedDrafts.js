import { orderOfForm } from "../../rules/orderForm.js";
import { UNSENT_STATUSES } from "../../rules/orderTerms.js";
import { submissionOf } from "../../rules/submission.js";

export const bodyOf = ({ id, createdAt, form }) =>
    submissionOf({ ...orderOfForm(form), id, createdAt });

const readDraft = async (shelf, id) => {
    try {
        const draft = await shelf.read(id);
        // Making the body throws here on a form that would jam the sender.
        const isSound =
            bodyOf(draft).id === id && UNSENT_STATUSES.includes(draft.status);
        return isSound ? draft : null;
    } catch {
        return null;
    }
};

/**
 * Reads each wanted draft by itself, so that a bad one takes no other with it.
 * A shelf that cannot even be listed counts as one unreadable draft.
 */
export const readDrafts = async (shelf, isWanted) => {
    const ids = (await shelf.keys().catch(() => null))?.filter(isWanted);
    if (!ids) {
        return { drafts: [], unreadableIds: [null] };
    }
    const drafts = await Promise.all(ids.map(id => readDraft(shelf, id)));
    return {
        drafts: drafts.filter(Boolean),
        unreadableIds: ids.filter((id, at) => !drafts[at]),
    };
};

/**
 * Keeps the shelf in step with the drafts in memory, which `find(id)` gives.
 * `report(hasFailed)` tells whether any draft's last write failed.
 */
export const createDraftWriter = (shelf, { find, report }) => {
    const staleIds = new Set();
    const failedIds = new Set();

    /** Writes a draft, or removes it when there is none. */
    const write = async (id, draft) => {
        staleIds.delete(id);
        try {
            await (draft ? shelf.write({ [id]: draft }) : shelf.remove([id]));
            failedIds.delete(id);
        } catch (error) {
            // It may have landed all the same, so the shelf's copy is unknown.
            staleIds.add(id);
            failedIds.add(id);
            throw error;
        } finally {
            report(failedIds.size > 0);
        }
    };

    return {
        write,
        catchUp: () =>
            Promise.allSettled([...staleIds].map(id => write(id, find(id)))),
        isInStep: () => staleIds.size === 0,
        markStale: id => staleIds.add(id),
        hasFailed: id => failedIds.has(id),
    };
};
