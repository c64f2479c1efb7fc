import { sumAmounts } from "../../../rules/money";
import { hasSoleArea, typedAmountOf } from "../../../rules/orderForm";
import { findById } from "../../../rules/reference";
import { unallocatedOf } from "../../../rules/totals";
import AmountRow from "../../Components/AmountRow";
import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import FormScroll from "../../Components/FormScroll";
import { useReference } from "../../Components/services";
import { useWords } from "../../Components/words";
import AmountField from "./AmountField";
import BalanceLine from "./BalanceLine";
import { useChecks, useFormValue } from "./orderFormContext";
import { changeRow } from "./rows";

const AllocationSection = () => {
    const { t } = useWords();
    const creditAreas = useReference(state => state.data.creditAreas);
    const [allocations, setAllocations] = useFormValue("allocations");
    const totals = useChecks(state => state.totals);
    const faults = useChecks(state => state.faults);
    const rest = unallocatedOf(totals);

    const nameAt = at => {
        const name =
            findById(creditAreas, allocations[at].creditAreaId)?.name ??
            t("allocation.area");
        const isRetired = faults.some(
            ({ path }) => path === `allocations.${at}.creditAreaId`,
        );
        return isRetired ? t("allocation.retired", { name }) : name;
    };

    if (allocations.length === 0) {
        return (
            <EmptyState
                icon="chart-pie"
                title={t("allocation.none")}
                hint={t("common.askOffice")}
            />
        );
    }
    return (
        <>
            <BalanceLine />
            <FormScroll>
                <Card icon="chart-pie" title={t("allocation.areas")}>
                    {hasSoleArea({ allocations }) ? (
                        <>
                            <AmountRow
                                label={nameAt(0)}
                                amount={totals.allocatedTotal}
                                variant="strong"
                            />
                            <AppText variant="caption" tone="hint">
                                {t("allocation.follows")}
                            </AppText>
                        </>
                    ) : (
                        allocations.map(({ id, amount }, at) => (
                            <AmountField
                                key={id}
                                path={`allocations.${at}.amount`}
                                label={nameAt(at)}
                                value={amount}
                                onChangeText={text =>
                                    setAllocations(
                                        changeRow(allocations, id, {
                                            amount: text,
                                        }),
                                    )
                                }
                                fill={{
                                    title: t(
                                        rest > 0
                                            ? "allocation.putRest"
                                            : "allocation.takeExcess",
                                    ),
                                    amount: Math.max(
                                        0,
                                        sumAmounts([
                                            typedAmountOf({ amount }),
                                            rest,
                                        ]),
                                    ),
                                }}
                            />
                        ))
                    )}
                </Card>
            </FormScroll>
        </>
    );
};

export default AllocationSection;
