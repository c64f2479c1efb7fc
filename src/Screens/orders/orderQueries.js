import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useAccount } from "../../Components/services";
import { useIsOnScreen } from "../../Components/useIsOnScreen";

/** There is no push service, so a pending order on screen is asked after this often. */
export const PENDING_POLL_MS = 5000;

const hasPending = orders => orders.some(order => order?.status === "pending");

export const orderKey = id => ["orders", "detail", id];

/** An order that the phone already holds shows at once, offline too. */
export const useOrder = id => {
    const { client, history, sender } = useAccount();
    return useQuery({
        queryKey: orderKey(id),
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
        // A refresh asks for every loaded page, so a longer list waits longer.
        refetchInterval: ({ state }) =>
            hasPending(ordersIn(state.data)) &&
            PENDING_POLL_MS * state.data.pages.length,
    });
    return { query, orders: useMemo(() => ordersIn(query.data), [query.data]) };
};
