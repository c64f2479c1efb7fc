import { createStore } from "zustand/vanilla";
import { openStoredSession } from "../stores/storedSession.js";
import { createAccount } from "./account.js";

export const createSession = ({ api, device, network }) => {
    const store = createStore(() => ({
        phase: "starting",
        hasExpired: false,
        account: null,
        saveFailed: false,
        signIn: credentials => signIn(credentials),
        signOut: () => signOut(),
    }));
    const stored = openStoredSession(device.vault, saveFailed =>
        store.setState({ saveFailed }),
    );
    let current = null;
    let lastWrites = Promise.resolve();
    let changes = 0;

    /** Gives a test of whether no other change of session has begun since. */
    const beginChange = () => {
        const change = ++changes;
        return () => change === changes;
    };

    const close = () => {
        beginChange();
        lastWrites = Promise.all([lastWrites, current?.close()]);
        current = null;
        return lastWrites;
    };

    const end = async ({ hasExpired }) => {
        const steps = [stored.clear(), current?.eraseHistory(), close()];
        store.setState({ phase: "signedOut", account: null, hasExpired });
        const results = await Promise.allSettled(steps);
        if (results.some(({ status }) => status === "rejected")) {
            store.setState({ saveFailed: true });
        }
    };

    const open = async (session, { isLatest, waitsForCatalogue }) => {
        // The same user's last sign-in may still be writing what this one reads.
        await lastWrites;
        if (!isLatest()) {
            return;
        }
        const account = createAccount(session, {
            api,
            device,
            network,
            onExpired: () => end({ hasExpired: true }),
            onUser: user => stored.save({ ...session, user }),
        });
        current = account;
        await account.loaded;
        const started = account.start();
        if (waitsForCatalogue) {
            await started;
        }
        if (current === account) {
            store.setState({
                phase: "signedIn",
                account: account.forScreens,
                hasExpired: false,
            });
        }
    };

    const signOut = () => {
        current?.revoke();
        return end({ hasExpired: false });
    };

    const signIn = async credentials => {
        if (current) {
            signOut();
        }
        const isLatest = beginChange();
        const { token, user } = await api.signIn(credentials);
        if (isLatest()) {
            await stored.save({ token, user });
            await open({ token, user }, { isLatest, waitsForCatalogue: true });
        }
    };

    /** `ready` is what else must be read before the first screen is drawn. */
    const restore = async ready => {
        const isLatest = beginChange();
        const [session] = await Promise.all([stored.read(), ready]);
        if (session) {
            await open(session, { isLatest, waitsForCatalogue: false });
        } else if (isLatest()) {
            store.setState({ phase: "signedOut", account: null });
        }
    };

    return {
        store,
        restore,
        resume: () => Promise.all([stored.retry(), current?.resume()]),
        close,
    };
};
