import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const watchAppState = onChange => {
    const subscription = AppState.addEventListener("change", onChange);
    return () => subscription.remove();
};

/** Whether this screen is in front of the user. Nothing is fetched for one that isn't. */
export const useIsOnScreen = () => {
    const isFocused = useIsFocused();
    const appState = useSyncExternalStore(
        watchAppState,
        () => AppState.currentState,
    );
    return isFocused && appState !== "background";
};
