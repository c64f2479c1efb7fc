import EmptyState from "../../Components/EmptyState";
import FormScroll from "../../Components/FormScroll";
import Notice from "../../Components/Notice";
import Screen from "../../Components/Screen";
import { useDrafts } from "../../Components/services";
import TitleBar from "../../Components/TitleBar";
import { useWords } from "../../Components/words";
import { isReturned } from "../../Config/statuses";
import UnsentOrder from "./UnsentOrder";
import { useUnsentRows } from "./useUnsentRows";

const returnedFirst = (one, other) =>
    isReturned(other.draft) - isReturned(one.draft);

const UnsentScreen = () => {
    const { t } = useWords();
    const rows = useUnsentRows();
    const unreadableCount = useDrafts(state => state.unreadableCount);
    const retry = useDrafts(state => state.retry);
    return (
        <Screen header={<TitleBar title={t("unsent.title")} />}>
            <FormScroll>
                {unreadableCount > 0 && (
                    <Notice
                        tone="warning"
                        title={t("unsent.unreadable", {
                            count: unreadableCount,
                        })}
                        hint={t("unsent.unreadableHint")}
                        onPress={retry}
                    />
                )}
                {[...rows].sort(returnedFirst).map(order => (
                    <UnsentOrder key={order.id} order={order} />
                ))}
                {rows.length + unreadableCount === 0 && (
                    <EmptyState
                        icon="cloud-check-outline"
                        title={t("unsent.none")}
                        hint={t("unsent.noneHint")}
                    />
                )}
            </FormScroll>
        </Screen>
    );
};

export default UnsentScreen;
