import { createNetwork } from "../stores/network.js";
import { createPrefs } from "../stores/prefs.js";
import { createSession } from "./session.js";

/** All of the app below its screens. Two of these share nothing. */
export const createServices = ({ api, device }) => {
    const prefs = createPrefs(device);
    const network = createNetwork(device);
    const session = createSession({ api, device, network });
    let unwatch;

    return {
        device,
        prefs: prefs.store,
        network: network.store,
        session: session.store,

        start: () => {
            unwatch = network.watch(session.resume);
            return session.restore(prefs.load());
        },

        onForeground: async () => {
            // iOS reports no change of network made while in the background.
            // If asking fails, the last report stands.
            await Promise.allSettled([device.network.refresh()]);
            await Promise.all([prefs.retry(), session.resume()]);
        },

        stop: () => {
            unwatch?.();
            session.close();
        },
    };
};
