import { createStore } from "zustand/vanilla";
import { oneRunAtATime } from "../stores/turns.js";
import { createSendSteps } from "./sendSteps.js";

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;

/** Sends one user's queued drafts, one at a time, in the order submitted. */
export const createSender = ({
    device,
    drafts,
    client,
    canSend,
    onPlaced,
    onRefused,
}) => {
    const store = createStore(() => ({
        sendingId: null,
        isStalled: false,
        placed: {},
        // Wakes the sender once any unread draft has taken its place in the queue.
        sendNow: drafts.retry,
    }));
    let waitMs = FIRST_WAIT_MS;
    let timer;

    const advance = createSendSteps({
        drafts,
        client,
        slipFiles: device.slipFiles,
        newId: device.newId,
        onRefused,
        onPlaced: order => {
            store.setState(({ placed }) => ({
                placed: { ...placed, [order.id]: order },
            }));
            onPlaced(order);
        },
    });

    const stall = () => {
        store.setState({ sendingId: null, isStalled: true });
        if (canSend()) {
            timer = setTimeout(wake, waitMs);
            waitMs = Math.min(2 * waitMs, LONGEST_WAIT_MS);
        }
    };

    const sendAll = async () => {
        clearTimeout(timer);
        while (canSend() && drafts.nextToSend()) {
            const draft = drafts.nextToSend();
            store.setState({ sendingId: draft.id });
            await advance(draft);
            waitMs = FIRST_WAIT_MS;
            store.setState({ isStalled: false });
        }
        store.setState(({ isStalled }) => ({
            sendingId: null,
            isStalled: isStalled && Boolean(drafts.nextToSend()),
        }));
    };

    const wake = oneRunAtATime(() => sendAll().catch(stall));

    return { store, wake, close: () => clearTimeout(timer) };
};
