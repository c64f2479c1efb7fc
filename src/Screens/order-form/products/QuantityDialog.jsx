import { useState } from "react";
import { StyleSheet } from "react-native";

import { checkQuantity } from "../../../../rules/fieldFaults";
import { LIMITS } from "../../../../rules/limits";
import { multiplyAmount } from "../../../../rules/money";
import { availableFor } from "../../../../rules/orderFaults";
import { quantityOf } from "../../../../rules/totals";
import { parseQuantity } from "../../../../rules/typedNumbers";
import { canRemoveLine } from "../../../../rules/ziEdit";
import AppText from "../../../Components/AppText";
import Button from "../../../Components/Button";
import DialogPanel from "../../../Components/DialogPanel";
import IconButton from "../../../Components/IconButton";
import { inOverlay } from "../../../Components/inOverlay";
import Spread from "../../../Components/Spread";
import { STAYS_FOCUSED } from "../../../Components/TextBox";
import TextField from "../../../Components/TextField";
import { useWords } from "../../../Components/words";
import { isUnfinished } from "../checks";
import { useChecks, useOrderFormContext } from "../orderFormContext";

const readQuantity = (text, mayBeZero) => {
    const { value, fault } = parseQuantity(text);
    const found = fault ?? checkQuantity(value, { mayBeZero });
    return {
        count: value ?? 0,
        fault: found && { path: "quantity", ...found },
    };
};

/** A quantity above stock can be kept: the line is flagged, and the order can't be sent. */
const QuantityPanel = ({ line, onDone, onClose }) => {
    const { t, nameOf, taka, price, unitName, quantity, digits, faultText } =
        useWords();
    const { role, lineActions } = useOrderFormContext();
    const available = useChecks(state => availableFor(line, state.context));
    const isInOrder = useChecks(state =>
        state.order.lines.some(({ id }) => id === line.id),
    );
    const [text, setText] = useState(isInOrder ? digits(quantityOf(line)) : "");
    const [hasTried, setHasTried] = useState(false);

    const least = role === "zi" && isInOrder ? 0 : 1;
    const { count, fault } = readQuantity(text, least === 0);
    const shownFault = fault
        ? (hasTried || !isUnfinished(fault)) && fault
        : count > available && {
              path: "quantity",
              code: "aboveStock",
              available,
          };

    const stepper = (icon, labelKey, step) => (
        <IconButton
            isTinted
            tone="primary"
            icon={icon}
            label={t(labelKey)}
            onPress={() =>
                setText(
                    digits(
                        Math.min(
                            LIMITS.quantity,
                            Math.max(least, count + step),
                        ),
                    ),
                )
            }
        />
    );

    const finish = () => {
        setHasTried(true);
        if (!fault) {
            lineActions.setQuantity(line, count);
            onClose();
            onDone?.();
        }
    };

    const remove = () => {
        lineActions.remove(line.id);
        onClose();
    };

    return (
        <DialogPanel
            title={nameOf(line)}
            action={{ title: t("common.done"), onPress: finish }}
            onClose={onClose}
        >
            <Spread>
                <AppText variant="caption" tone="hint">
                    {line.code}
                </AppText>
                <AppText variant="tag" tone="primary">
                    {price(line.unitPrice, line.unit)}
                </AppText>
            </Spread>
            <TextField
                autoFocus
                keyboardType="number-pad"
                variant="heading"
                label={t(
                    role === "zi" ? "quantity.approved" : "quantity.label",
                    { unit: unitName(line.unit) },
                )}
                value={text}
                onChangeText={setText}
                {...STAYS_FOCUSED}
                onSubmitEditing={finish}
                error={faultText(shownFault)}
                before={stepper("minus", "quantity.less", -1)}
                after={stepper("plus", "quantity.more", 1)}
                style={styles.count}
            />
            <Spread>
                <AppText
                    variant="tag"
                    tone={available > 0 ? "success" : "danger"}
                >
                    {t(role === "zi" ? "quantity.upTo" : "products.stock", {
                        quantity: quantity(available, line.unit),
                    })}
                </AppText>
                <AppText variant="strong">
                    {taka(multiplyAmount(line.unitPrice, count))}
                </AppText>
            </Spread>
            {isInOrder && canRemoveLine(role, line) && (
                <Button
                    look="plain"
                    tone="danger"
                    icon="trash-can-outline"
                    title={t("mends.removeLine")}
                    onPress={remove}
                />
            )}
        </DialogPanel>
    );
};

const QuantityDialog = inOverlay(QuantityPanel);

const styles = StyleSheet.create({ count: { textAlign: "center" } });

export default QuantityDialog;
