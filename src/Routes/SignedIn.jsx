import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { Image } from "expo-image";
import { useEffect, useMemo, useState } from "react";

import { ServicesContext, useServices } from "../Components/services";
import { useTheme } from "../Components/theme";
import { wizardRoute } from "../Screens/wizard/wizardRoute";
import SignedInStack from "./SignedInStack";

// A draft still marked open was being edited when the app was killed or the session ended.
const startingRoutes = ({ drafts }) => {
    const interrupted = drafts.findLast(
        ({ status, wizard }) => status === "draft" && wizard.isOpen,
    );
    const routes = [
        { name: "Home" },
        ...(interrupted ? [wizardRoute(interrupted)] : []),
    ];
    return { index: routes.length - 1, routes };
};

const NO_DOCUMENT_TITLE = { enabled: false };

/** Everything that belongs to one sign-in. */
const SignedIn = ({ account }) => {
    const services = useServices();
    const { colours, isDark } = useTheme();
    const [initialState] = useState(() =>
        startingRoutes(account.drafts.getState()),
    );
    const withAccount = useMemo(
        () => ({ ...services, account }),
        [services, account],
    );
    const theme = useMemo(
        () => ({
            ...DefaultTheme,
            dark: isDark,
            colors: { ...DefaultTheme.colors, background: colours.page },
        }),
        [colours, isDark],
    );

    // Slips are cached in memory, and are this user's alone.
    useEffect(
        () => () => {
            Image.clearMemoryCache();
        },
        [],
    );

    return (
        <ServicesContext value={withAccount}>
            <QueryClientProvider client={account.queryClient}>
                <NavigationContainer
                    theme={theme}
                    initialState={initialState}
                    documentTitle={NO_DOCUMENT_TITLE}
                >
                    <SignedInStack />
                </NavigationContainer>
            </QueryClientProvider>
        </ServicesContext>
    );
};

export default SignedIn;
