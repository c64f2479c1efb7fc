import { createStore } from "zustand/vanilla";

export const createNetwork = device => {
    // Until the phone first reports, screens show no offline notice, and yet
    // nothing is sent: a post that cannot succeed would lock its order.
    const store = createStore(() => ({ isOnline: true }));
    let isConnected = false;

    return {
        store,
        isConnected: () => isConnected,
        /** Gives the function that stops watching. */
        watch: onConnect =>
            device.network.subscribe(isOnline => {
                const hasConnected = isOnline && !isConnected;
                isConnected = isOnline;
                store.setState({ isOnline });
                if (hasConnected) {
                    onConnect();
                }
            }),
    };
};
