import { parseAmount } from "../../../rules/typedNumbers";
import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import Spread from "../../Components/Spread";
import TextField from "../../Components/TextField";
import { useWords } from "../../Components/words";
import { StyleSheet } from "react-native";
import { TOUCH_SIZE } from "../../Config/layout";
import { useFieldFault } from "./orderFormContext";

/**
 * Taka as typed, echoed in lakh grouping so that an extra zero shows.
 * `fill` is `{ title, amount }`: an amount that one tap puts in.
 */
const AmountField = ({ path, value, onChangeText, fill, ...props }) => {
    const { taka } = useWords();
    const amount = parseAmount(value).value;
    const offersFill = fill.amount > 0 && fill.amount !== amount;
    return (
        <TextField
            {...useFieldFault(path)}
            keyboardType="decimal-pad"
            icon="currency-bdt"
            variant="strong"
            value={value}
            onChangeText={onChangeText}
            style={styles.amount}
            footnote={
                <Spread style={styles.footnote}>
                    <AppText testID="amount-echo" variant="label" tone="hint">
                        {amount ? taka(amount) : ""}
                    </AppText>
                    {offersFill && (
                        <Button
                            look="tinted"
                            title={fill.title}
                            onPress={() => onChangeText(String(fill.amount))}
                        />
                    )}
                </Spread>
            }
            {...props}
        />
    );
};

const styles = StyleSheet.create({
    amount: { textAlign: "right" },
    // It keeps its height, so that nothing moves under a thumb.
    footnote: { flexDirection: "row-reverse", minHeight: TOUCH_SIZE },
});

export default AmountField;
