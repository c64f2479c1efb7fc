import Button from "../../Components/Button";
import Notice from "../../Components/Notice";
import { useIsOnline } from "../../Components/services";
import { useWords } from "../../Components/words";
import { returnReason } from "../orders/returnReason";

/** The one thing that the ZI most needs to know about saving this order. */
const ReviewNotice = ({ isOutdated, error, isSaved, onReload }) => {
    const words = useWords();
    const { t } = words;
    const isOnline = useIsOnline();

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
        return (
            <Notice
                isStrip
                tone="danger"
                title={t("approval.failed")}
                hint={returnReason(error, words)}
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
