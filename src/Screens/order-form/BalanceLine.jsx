import { unallocatedOf } from "../../../rules/totals";
import Notice from "../../Components/Notice";
import { useWords } from "../../Components/words";
import { useChecks, useFieldFault } from "./orderFormContext";

const BalanceLine = () => {
    const { t } = useWords();
    const totals = useChecks(state => state.totals);
    const { error } = useFieldFault("allocations");
    const unbalancedTone = error ? "danger" : "warning";
    const rest = unallocatedOf(totals);
    const hintKey = rest > 0 ? "allocation.left" : "allocation.over";
    return (
        <Notice
            isStrip
            tone={rest === 0 ? "success" : unbalancedTone}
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
