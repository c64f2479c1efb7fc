import { findById } from "../../../rules/reference";
import AppText from "../../Components/AppText";
import { useReference } from "../../Components/services";
import { useWords } from "../../Components/words";

const PaymentFacts = ({ payment }) => {
    const { t, taka } = useWords();
    const { banks, branches, accounts } = useReference(state => state.data);
    const account = findById(accounts, payment.accountId);
    const details = [
        payment.refNo && `${t(`references.${payment.type}`)}: ${payment.refNo}`,
        [
            findById(banks, payment.bankId)?.name,
            findById(branches, payment.branchId)?.name,
        ]
            .filter(Boolean)
            .join(", "),
        account &&
            t("payment.into", {
                bank: findById(banks, account.bankId).name,
                number: account.accountNo,
            }),
    ].filter(Boolean);

    return (
        <>
            <AppText variant="label">{`${taka(payment.amount)} · ${t(`paymentTypes.${payment.type}`)}`}</AppText>
            {details.map(detail => (
                <AppText key={detail} variant="caption" tone="hint">
                    {detail}
                </AppText>
            ))}
        </>
    );
};

export default PaymentFacts;
