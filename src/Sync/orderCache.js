import { QueryClient } from "@tanstack/query-core";

const mayPass = ({ status }) => status === 0 || status >= 500;

/** The cache of the server's orders, for one sign-in. */
export const createOrderCache = canSend => {
    // By default react-query pauses while offline and fires later, unasked.
    const networkMode = "always";
    const queryClient = new QueryClient({
        defaultOptions: {
            queries: {
                networkMode,
                retry: (retries, error) =>
                    retries === 0 && canSend() && mayPass(error),
                // Its signals for these are global, so the account gives its own.
                refetchOnWindowFocus: false,
                refetchOnReconnect: false,
            },
            mutations: { networkMode },
        },
    });
    return {
        queryClient,
        refresh: () => queryClient.invalidateQueries({ queryKey: ["orders"] }),
        close: () => queryClient.clear(),
    };
};
