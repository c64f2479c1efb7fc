import EmptyState from "./EmptyState";
import { useWords } from "./words";

const LoadFailure = ({ error, isRetrying, onRetry }) => {
    const { t, errorText } = useWords();
    const isOffline = error.code === "unreachable";
    return (
        <EmptyState
            icon={isOffline ? "wifi-off" : "alert-circle-outline"}
            title={t(isOffline ? "common.offline" : "common.loadFailed")}
            hint={errorText(error)}
            action={{
                title: t("common.retry"),
                isBusy: isRetrying,
                onPress: onRetry,
            }}
        />
    );
};

export default LoadFailure;
