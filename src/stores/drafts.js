import { createDraftList } from "./draftList.js";
import { patchPayments, withUploadsOf } from "./draftSlips.js";

const EDITABLE = { status: "draft", attempted: false, queuePlace: null };

export const returnedDraft = (draft, { code, message, faults }) => ({
    ...draft,
    ...EDITABLE,
    returned: { code, message, faults },
});

// A form library changes its values in place, which must never reach a draft.
const copyOf = value => JSON.parse(JSON.stringify(value));

/** The store holds what a dealer may do to a draft. The rest is the sender's. */
export const createDrafts = ({ device, userId, onSubmit, onQueueChange }) => {
    const list = createDraftList(device, userId);
    const { store, all, find, showThenWrite, writeThenShow } = list;
    const submitting = new Set();
    const sentIds = new Set();

    // Places are counted, not timed, since a phone's clock can be set back.
    const queue = () =>
        all()
            .filter(({ status }) => status === "queued")
            .sort((one, other) => one.queuePlace - other.queuePlace);

    const isEditable = id =>
        find(id)?.status === "draft" &&
        ![...submitting].some(tap => tap.id === id);

    const save = async ({ id, createdAt, form, wizard }) => {
        if (list.isTaken(id) && !isEditable(id)) {
            return false;
        }
        const held = find(id);
        const draft = withUploadsOf(held, {
            ...(held ?? { id, createdAt, ...EDITABLE, returned: null }),
            ...copyOf({ form, wizard }),
        });
        // A delete that was already under way wins over this edit.
        return (await showThenWrite(id, draft)) && isEditable(id);
    };

    const enqueue = async id => {
        const reviewed = find(id);
        const isQueued = await writeThenShow(id, draft =>
            draft.status === "queued"
                ? draft
                : {
                      ...draft,
                      status: "queued",
                      queuePlace: (queue().pop()?.queuePlace ?? 0) + 1,
                      returned: null,
                  },
        );
        if (isQueued) {
            onSubmit(reviewed);
            onQueueChange();
        } else if (!sentIds.has(id)) {
            throw new Error(`There is no draft ${id} to submit`);
        }
    };

    // What is queued is what was reviewed, so edits are refused from this moment.
    const submit = id => {
        const tap = { id };
        submitting.add(tap);
        return enqueue(id).finally(() => submitting.delete(tap));
    };

    const changeUnlessLocked = async (id, change) => {
        const isChanged = await writeThenShow(
            id,
            draft => !draft.attempted && change(draft),
        ).catch(() => false); // The store's `writeFailed` says why.
        if (isChanged) {
            onQueueChange();
        }
        return isChanged;
    };

    const reopen = id =>
        changeUnlessLocked(id, draft =>
            draft.status === "draft" ? draft : { ...draft, ...EDITABLE },
        );

    const remove = async id =>
        !list.isTaken(id) || changeUnlessLocked(id, () => null);

    // A draft that could not be read before may be a queued one.
    const retry = () => list.retry().then(onQueueChange);

    store.setState({ save, submit, reopen, remove, retry });

    return {
        store,
        load: list.load,
        retry,
        close: list.close,
        nextToSend: () => queue()[0],

        /** Resolves to false if the dealer has changed `draft` meanwhile. */
        replace: (draft, next) =>
            writeThenShow(draft.id, held => held === draft && next),

        keepSlipUrl: async (id, name, slipUrl) => {
            const draft = find(id);
            if (draft) {
                await showThenWrite(
                    id,
                    patchPayments(draft, ({ slipLocalPath }) =>
                        slipLocalPath === name ? { slipUrl } : null,
                    ),
                );
            }
        },

        // If a kill undoes this, the draft is still locked and is replayed.
        removeSent: id => {
            sentIds.add(id);
            return showThenWrite(id, null);
        },
    };
};
