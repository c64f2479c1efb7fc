import { unallocatedOf } from "../../../rules/totals";
import Notice from "../../Components/Notice";
import { useWords } from "../../Components/words";

const BalanceLine = ({ totals, isStrip }) => {
    const { t } = useWords();
    const rest = unallocatedOf(totals);
    const hintKey = rest > 0 ? "allocation.left" : "allocation.over";
    return (
        <Notice
            isStrip={isStrip}
            tone={rest === 0 ? "success" : "danger"}
            title={t("faults.unbalanced", {
                paid: totals.paidTotal,
                allocated: totals.allocatedTotal,
            })}
            hint={t(rest === 0 ? "allocation.balanced" : hintKey, {
                amount: Math.abs(rest),
            })}
        />
    );
};

export default BalanceLine;
