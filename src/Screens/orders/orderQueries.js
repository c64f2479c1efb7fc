import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useAccount } from "../../Components/services";

/** There is no push service, so a pending order on screen is asked after this often. */
export const PENDING_POLL_MS = 5000;

export const hasPending = orders =>
    orders.some(order => order?.status === "pending");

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

/** An order that the phone already holds shows at once, offline too. */
export const useOrder = id => {
    const { client, history, sender } = useAccount();
    return useQuery({
        queryKey: ["orders", "detail", id],
        queryFn: () => client.getOrder(id),
        initialData: () =>
            history.getState().recentOrders.find(order => order.id === id) ??
            sender.getState().placed[id],
        initialDataUpdatedAt: 0,
        enabled: useIsOnScreen(),
        refetchInterval: ({ state }) =>
            hasPending([state.data]) && PENDING_POLL_MS,
    });
};

const ordersIn = data => data?.pages.flatMap(page => page.orders) ?? [];

export const useOrderPages = (key, fetchPage) => {
    const query = useInfiniteQuery({
        queryKey: ["orders", ...key],
        queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
        initialPageParam: null,
        getNextPageParam: page => page.next,
        enabled: useIsOnScreen(),
        refetchInterval: ({ state }) =>
            hasPending(ordersIn(state.data)) && PENDING_POLL_MS,
    });
    return { query, orders: useMemo(() => ordersIn(query.data), [query.data]) };
};
