import { StyleSheet } from "react-native";

import { parseAmount } from "../../../rules/typedNumbers";
import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import FieldError from "../../Components/FieldError";
import Spread from "../../Components/Spread";
import TextField from "../../Components/TextField";
import { useFitsTwoColumns } from "../../Components/theme";
import { useWords } from "../../Components/words";
import { TOUCH_SIZE } from "../../Config/layout";
import { useFieldFault } from "./orderFormContext";

/**
 * Taka as typed, echoed in lakh grouping so that an extra zero shows.
 * `fill`, if given, is `{ title, amount }`: an amount that one tap puts in.
 */
const AmountField = ({ path, value, onChangeText, fill, ...props }) => {
    const { taka, digits } = useWords();
    const { error, ...tie } = useFieldFault(path);
    const isWide = useFitsTwoColumns();
    const amount = parseAmount(value).value;
    const offersFill = fill && fill.amount !== (amount ?? 0);
    return (
        <TextField
            {...tie}
            isFaulty={Boolean(error)}
            keyboardType="decimal-pad"
            icon="currency-bdt"
            variant="strong"
            value={value}
            onChangeText={onChangeText}
            style={styles.amount}
            footnote={
                <Spread style={isWide ? styles.besideEcho : styles.underEcho}>
                    {error ? (
                        <FieldError style={isWide && styles.error}>
                            {error}
                        </FieldError>
                    ) : (
                        <AppText
                            testID="amount-echo"
                            variant="label"
                            tone="hint"
                        >
                            {amount === undefined ? " " : taka(amount)}
                        </AppText>
                    )}
                    {offersFill && (
                        <Button
                            look="tinted"
                            title={fill.title}
                            onPress={() => onChangeText(digits(fill.amount))}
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
    error: { flex: 1, textAlign: "right" },
    // It keeps its height, so that nothing moves under a thumb.
    besideEcho: { flexDirection: "row-reverse", minHeight: TOUCH_SIZE },
    underEcho: {
        flexDirection: "column",
        flexWrap: "nowrap",
        alignItems: "flex-end",
    },
});

export default AmountField;
