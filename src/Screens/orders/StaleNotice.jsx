import Notice from "../../Components/Notice";
import { useWords } from "../../Components/words";

/** Says that what is on screen could not be brought up to date. A tap tries again. */
const StaleNotice = ({ query }) => {
    const { t } = useWords();
    const isOffline = query.error?.code === "unreachable";
    return (
        query.isError && (
            <Notice
                isStrip
                tone="warning"
                icon={isOffline ? "wifi-off" : undefined}
                title={t(isOffline ? "common.offline" : "common.loadFailed")}
                hint={t("orders.stale")}
                onPress={
                    query.isFetchNextPageError
                        ? query.fetchNextPage
                        : query.refetch
                }
            />
        )
    );
};

export default StaleNotice;
