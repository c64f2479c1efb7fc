import { createContext, useCallback, useContext } from "react";
import { useStore } from "zustand";

/** Holds the services, and the signed-in user's `account` while there is one. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

export const useAccount = () => useServices().account;

export const usePrefs = selector => useStore(useServices().prefs, selector);

export const useIsOnline = () =>
    useStore(useServices().network, state => state.isOnline);

export const useReference = selector =>
    useStore(useAccount().reference, selector);

export const useUser = () => useReference(state => state.user);

export const useDrafts = selector => useStore(useAccount().drafts, selector);

export const useUnsentCount = () =>
    useDrafts(state => state.drafts.length + state.unreadableCount);

export const useSender = selector => useStore(useAccount().sender, selector);

export const useHaptics = () => {
    const { prefs, device } = useServices();
    return useCallback(
        kind => prefs.getState().haptics && device.haptics.play(kind),
        [prefs, device],
    );
};
