import { createDrafts } from "../stores/drafts.js";
import { createHabits } from "../stores/habits.js";
import { bodyOf } from "../stores/storedDrafts.js";
import { guardClient } from "./guardClient.js";
import { createHistory } from "./history.js";
import { createOrderCache } from "./orderCache.js";
import { createReference } from "./reference.js";
import { createSender } from "./sender.js";

/**
 * Everything that belongs to one sign-in. Once closed it sends nothing, writes
 * nothing and calls nobody back, so to its late replies a sign-out is a kill.
 */
export const createAccount = (
    { token, user },
    { api, device, network, onExpired, onUser },
) => {
    let isOpen = true;
    const canSend = () => isOpen && network.isConnected();
    const unguarded = api.withToken(token);
    const client = guardClient(unguarded, { isOpen: () => isOpen, onExpired });
    const shared = { device, userId: user.id, client, canSend };

    const queries = createOrderCache(canSend);
    const reference = createReference({
        ...shared,
        user,
        onUser: latest => isOpen && onUser(latest),
    });
    const history = createHistory({
        ...shared,
        isDealer: () => reference.store.getState().user.role === "dealer",
    });
    const habits = createHabits({ ...shared, history: history.store });
    const drafts = createDrafts({
        ...shared,
        onSubmit: draft => habits.learn(bodyOf(draft)),
        onQueueChange: () => sender.wake(),
    });
    const refreshAll = () =>
        Promise.all([reference, history, queries].map(part => part.refresh()));
    const sender = createSender({
        ...shared,
        drafts,
        onPlaced: order => {
            history.add(order);
            refreshAll();
        },
        onRefused: async (body, faults) => {
            await reference.correct(body, faults);
            reference.refresh();
        },
    });

    const loaded = Promise.all(
        [drafts, history, habits].map(part => part.load()),
    );

    const close = () => {
        isOpen = false;
        const parts = [sender, queries, reference, history, habits, drafts];
        return Promise.all(parts.map(part => part.close()));
    };

    return {
        forScreens: Object.freeze({
            userId: user.id,
            client,
            queryClient: queries.queryClient,
            reference: reference.store,
            drafts: drafts.store,
            sender: sender.store,
            history: history.store,
            habits: habits.store,
        }),

        /** Resolves once all that Home needs is read. The catalogue is not. */
        loaded,

        /** Resolves once there is a catalogue, or the first sync has failed. */
        start: () => {
            sender.wake();
            history.refresh();
            return reference.open();
        },

        /** Catches up after time offline or in the background. */
        resume: async () => {
            await loaded;
            await Promise.all([
                ...[reference, history, habits, drafts].map(part =>
                    part.retry(),
                ),
                canSend() && refreshAll(),
            ]);
        },

        close,
        eraseHistory: history.erase,

        // Unheard, the server keeps the session until it expires. Nobody has its token.
        revoke: () => unguarded.signOut().catch(() => {}),
    };
};
