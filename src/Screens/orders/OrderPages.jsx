import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import List from "../../Components/List";
import LoadFailure from "../../Components/LoadFailure";
import Loading from "../../Components/Loading";
import { space } from "../../Config/layout";
import OrderRow from "./OrderRow";
import StaleNotice from "./StaleNotice";

/** A paged list of orders, with pull to refresh. `query` is from `useOrderPages`. */
const OrderPages = ({ query, orders, heading, empty, onOpen }) => {
    const [isPulled, setIsPulled] = useState(false);
    const renderOrder = useCallback(
        ({ item }) => <OrderRow order={item} onPress={onOpen} />,
        [onOpen],
    );

    const pull = async () => {
        setIsPulled(true);
        await query.refetch();
        setIsPulled(false);
    };
    const loadMore = () =>
        query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage();

    const failure = query.error && (
        <LoadFailure
            error={query.error}
            isRetrying={query.isFetching}
            onRetry={query.refetch}
        />
    );
    return (
        <>
            {orders.length > 0 && <StaleNotice query={query} />}
            <List
                data={orders}
                renderItem={renderOrder}
                refreshing={isPulled}
                onRefresh={pull}
                onEndReached={loadMore}
                ListHeaderComponent={
                    <View style={styles.heading}>{heading}</View>
                }
                ListEmptyComponent={query.isLoading ? null : failure || empty}
                ListFooterComponent={
                    query.isLoading || query.isFetchingNextPage ? (
                        <Loading />
                    ) : null
                }
            />
        </>
    );
};

const styles = StyleSheet.create({
    heading: { gap: space.sm, paddingVertical: space.sm },
});

export default OrderPages;
