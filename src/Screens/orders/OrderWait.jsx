import LoadFailure from "../../Components/LoadFailure";
import Loading from "../../Components/Loading";
import Screen from "../../Components/Screen";
import TitleBar from "../../Components/TitleBar";

/** The screen of an order that has not arrived. */
const OrderWait = ({ title, query }) => (
    <Screen header={<TitleBar title={title} />}>
        {query.error ? (
            <LoadFailure
                error={query.error}
                isRetrying={query.isFetching}
                onRetry={query.refetch}
            />
        ) : (
            <Loading />
        )}
    </Screen>
);

export default OrderWait;
