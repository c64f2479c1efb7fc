import { useEffect, useState } from "react";
import { AppState, StatusBar } from "react-native";
import {
    initialWindowMetrics,
    SafeAreaProvider,
} from "react-native-safe-area-context";

import PrefsProvider from "./Components/PrefsProvider";
import { ServicesContext } from "./Components/services";
import Root from "./Routes/Root";
import { createServices } from "./Sync/services";

/** The whole app. It reaches the server only through `api`, and the phone through `device`. */
const App = ({ api, device }) => {
    const [services] = useState(() => createServices({ api, device }));

    useEffect(() => {
        services.start();
        const appState = AppState.addEventListener(
            "change",
            state => state === "active" && services.onForeground(),
        );
        return () => {
            appState.remove();
            services.stop();
        };
    }, [services]);

    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar barStyle="light-content" />
            <ServicesContext value={services}>
                <PrefsProvider>
                    <Root />
                </PrefsProvider>
            </ServicesContext>
        </SafeAreaProvider>
    );
};

export default App;
