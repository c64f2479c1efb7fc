import Button from "../../Components/Button";
import Notice from "../../Components/Notice";
import { useIsOnline } from "../../Components/services";
import { useWords } from "../../Components/words";
import { useChecks } from "../order-form/orderFormContext";
import { returnReason } from "../orders/returnReason";

/** The one thing that the ZI most needs to know about saving this order. */
const ReviewNotice = ({ isOutdated, error, isSaved, onReload }) => {
    const words = useWords();
    const { t } = words;
    const isOnline = useIsOnline();
    const lines = useChecks(state => state.order.lines);

    if (isOutdated) {
        return (
            <Notice isStrip tone="danger" title={t("errors.orderChanged")}>
                <Button
                    look="outlined"
                    tone="danger"
                    title={t("approval.reload")}
                    onPress={onReload}
                />
            </Notice>
        );
    }
    if (error) {
        const mayHaveArrived = error.code === "unreachable" && isOnline;
        return (
            <Notice
                isStrip
                tone="danger"
                title={t(
                    mayHaveArrived ? "approval.unanswered" : "approval.failed",
                )}
                hint={returnReason(error, lines, words)}
            />
        );
    }
    if (!isOnline) {
        return (
            <Notice
                isStrip
                tone="warning"
                icon="wifi-off"
                title={t("approval.needsConnection")}
            />
        );
    }
    return isSaved ? (
        <Notice isStrip tone="success" title={t("approval.saved")} />
    ) : null;
};

export default ReviewNotice;
