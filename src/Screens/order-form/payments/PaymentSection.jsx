import { LIMITS } from "../../../../rules/limits";
import Button from "../../../Components/Button";
import FormScroll from "../../../Components/FormScroll";
import Later from "../../../Components/Later";
import Notice from "../../../Components/Notice";
import { useWords } from "../../../Components/words";
import TotalsCard from "../../summary/TotalsCard";
import {
    useChecks,
    useFormValue,
    useOrderFormContext,
} from "../orderFormContext";
import ClosedPayment from "./ClosedPayment";
import PaymentForm from "./PaymentForm";

const PaymentSection = () => {
    const { t } = useWords();
    const { paymentActions } = useOrderFormContext();
    const [payments] = useFormValue("payments");
    const totals = useChecks(state => state.totals);

    return (
        <FormScroll>
            {payments.length === 0 && (
                <Notice tone="warning" title={t("faults.noPayment")} />
            )}
            {payments.map((payment, at) =>
                payment.isOpen ? (
                    <PaymentForm key={payment.id} payment={payment} at={at} />
                ) : (
                    <ClosedPayment key={payment.id} payment={payment} at={at} />
                ),
            )}
            <Later>
                {payments.length < LIMITS.payments ? (
                    <Button
                        look="outlined"
                        icon="plus"
                        title={t(
                            payments.length > 0
                                ? "payment.addAnother"
                                : "payment.add",
                        )}
                        onPress={paymentActions.add}
                    />
                ) : (
                    <Notice
                        title={t("faults.tooMany_payments", {
                            max: LIMITS.payments,
                        })}
                    />
                )}
                <TotalsCard totals={totals} />
            </Later>
        </FormScroll>
    );
};

export default PaymentSection;
