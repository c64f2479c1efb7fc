import Card from "../../Components/Card";
import Notice from "../../Components/Notice";
import { useDrafts, useIsOnline } from "../../Components/services";
import { useWords } from "../../Components/words";
import FaultList from "../order-form/FaultList";
import FormText from "../order-form/FormText";
import { useChecks } from "../order-form/orderFormContext";
import LineFlags from "../order-form/products/LineFlags";
import { returnReason } from "../orders/returnReason";
import OrderSummary from "../summary/OrderSummary";
import { useWizard } from "./wizardContext";

const ReviewStep = () => {
    const words = useWords();
    const { t } = words;
    const { draftId, blockedCount, goToFault } = useWizard();
    const isOnline = useIsOnline();
    const order = useChecks(state => state.order);
    const faults = useChecks(state => state.faults);
    const returned = useDrafts(
        ({ drafts }) => drafts.find(({ id }) => id === draftId)?.returned,
    );
    const hasLines = order.lines.length > 0;

    const above = (
        <>
            {returned && (
                <Notice
                    tone="warning"
                    title={t("confirmation.returned")}
                    hint={returnReason(returned, order.lines, words)}
                />
            )}
            {faults.length > 0 && (
                <FaultList faults={faults} onGoTo={goToFault} />
            )}
            {faults.length === 0 && !isOnline && (
                <Notice
                    icon="wifi-off"
                    title={t("common.offline")}
                    hint={t("review.willQueue")}
                />
            )}
        </>
    );
    // Without lines there is no Delivery step, so the remarks are entered here.
    const remarks = !hasLines && (
        <Card>
            <FormText name="remarks" />
        </Card>
    );

    return (
        <>
            {faults.length > 0 && (
                <Notice
                    isStrip
                    tone={blockedCount > 0 ? "danger" : "warning"}
                    title={t(
                        blockedCount > 0 ? "review.blocked" : "review.toFix",
                        { count: faults.length },
                    )}
                />
            )}
            {/* A new key scrolls back up to the faults at each blocked Submit. */}
            <OrderSummary
                key={blockedCount}
                order={hasLines ? order : { ...order, remarks: "" }}
                above={above}
                below={remarks}
                LineDetail={LineFlags}
            />
        </>
    );
};

export default ReviewStep;
