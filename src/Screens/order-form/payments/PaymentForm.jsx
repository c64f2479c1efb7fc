import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { sumAmounts } from "../../../../rules/money";
import { typedAmountOf } from "../../../../rules/orderForm";
import { needsReference, PAYMENT_TYPES } from "../../../../rules/orderTerms";
import { dueOf } from "../../../../rules/totals";
import Button from "../../../Components/Button";
import Card from "../../../Components/Card";
import Chips from "../../../Components/Chips";
import Dialog from "../../../Components/Dialog";
import Field from "../../../Components/Field";
import Later from "../../../Components/Later";
import { VERBATIM } from "../../../Components/TextBox";
import TextField from "../../../Components/TextField";
import { useWords } from "../../../Components/words";
import { space } from "../../../Config/layout";
import AmountField from "../AmountField";
import {
    useChecks,
    useFieldFault,
    useOrderFormContext,
} from "../orderFormContext";
import BankFields from "./BankFields";
import SlipField from "./SlipField";

const TypeFields = memo(({ id, path, type, refNo }) => {
    const { t } = useWords();
    const { paymentActions, checks } = useOrderFormContext();
    const referenceFault = useFieldFault(`${path}.refNo`);
    const options = PAYMENT_TYPES.map(value => ({
        value,
        title: t(`paymentTypes.${value}`),
    }));

    const chooseType = chosen => {
        paymentActions.change(id, { type: chosen });
        if (needsReference(chosen) && refNo === "") {
            checks.getState().seek(`${path}.refNo`);
        }
    };

    return (
        <>
            <Field label={t("payment.type")} isRequired>
                <Chips
                    label={t("payment.type")}
                    options={options}
                    value={type}
                    onChange={chooseType}
                />
            </Field>
            <TextField
                {...referenceFault}
                {...VERBATIM}
                label={t(`references.${type}`)}
                isRequired={needsReference(type)}
                value={refNo}
                onChangeText={text =>
                    paymentActions.change(id, { refNo: text })
                }
            />
        </>
    );
});

const PaymentForm = ({ payment, at }) => {
    const { t, taka } = useWords();
    const { paymentActions, checks } = useOrderFormContext();
    const [isRemoving, setIsRemoving] = useState(false);
    const dueWithoutThis = sumAmounts([
        useChecks(state => dueOf(state.totals)),
        typedAmountOf(payment),
    ]);
    const { id } = payment;
    const path = `payments.${at}`;

    const remove = () => paymentActions.remove(id);

    const finish = () => {
        const { faults, reveal, seek } = checks.getState();
        const isOwn = fault => fault.path.startsWith(`${path}.`);
        if (faults.some(isOwn)) {
            reveal(isOwn);
            seek(faults.find(isOwn).path);
        } else {
            paymentActions.open(null);
        }
    };

    return (
        <Card
            icon="cash-multiple"
            title={t("payment.numbered", { number: at + 1 })}
        >
            <AmountField
                path={`${path}.amount`}
                label={t("payment.amount")}
                isRequired
                autoFocus={at > 0 && payment.amount === ""}
                value={payment.amount}
                onChangeText={amount => paymentActions.change(id, { amount })}
                fill={
                    dueWithoutThis > 0 && {
                        title: t("payment.fillDue", {
                            amount: dueWithoutThis,
                        }),
                        amount: dueWithoutThis,
                    }
                }
            />
            <TypeFields
                id={id}
                path={path}
                type={payment.type}
                refNo={payment.refNo}
            />
            <Later>
                <BankFields
                    id={id}
                    path={path}
                    accountId={payment.accountId}
                    bankId={payment.bankId}
                    branchId={payment.branchId}
                />
                <SlipField
                    id={id}
                    path={path}
                    slipUrl={payment.slipUrl}
                    slipLocalPath={payment.slipLocalPath}
                />
                <View style={styles.buttons}>
                    <Button
                        look="tinted"
                        tone="danger"
                        title={t("payment.remove")}
                        onPress={
                            paymentActions.isDroppable(payment)
                                ? remove
                                : () => setIsRemoving(true)
                        }
                        style={styles.button}
                    />
                    <Button
                        look="tinted"

                        title={t("common.done")}
                        onPress={finish}
                        style={styles.button}
                    />
                </View>
            </Later>
            {isRemoving && (
                <Dialog
                    title={t("payment.removeAsk")}
                    message={`${taka(typedAmountOf(payment))} · ${t(`paymentTypes.${payment.type}`)}`}
                    closeTitle={t("common.keep")}
                    action={{
                        title: t("common.remove"),
                        tone: "danger",
                        onPress: remove,
                    }}
                    onClose={() => setIsRemoving(false)}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    buttons: { flexDirection: "row", gap: space.sm },
    button: { flex: 1 },
});

export default PaymentForm;
