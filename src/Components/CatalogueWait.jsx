import EmptyState from "./EmptyState";
import Loading from "./Loading";
import { useReference } from "./services";
import { useWords } from "./words";

/** Stands where the catalogue is needed and is not on the phone yet. */
const CatalogueWait = () => {
    const { t } = useWords();
    const { phase, isRefreshing, refresh } = useReference();
    return phase === "failed" ? (
        <EmptyState
            icon="cloud-alert-outline"
            title={t("catalogue.failed")}
            hint={t("catalogue.failedHint")}
            action={{
                title: t("common.retry"),
                isBusy: isRefreshing,
                onPress: refresh,
            }}
        />
    ) : (
        <Loading title={t("catalogue.loading")} />
    );
};

export default CatalogueWait;
