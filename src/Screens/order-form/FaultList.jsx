import { View } from "react-native";

import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import Icon from "../../Components/Icon";
import { themedStyles } from "../../Components/theme";
import Touchable from "../../Components/Touchable";
import { useWords } from "../../Components/words";
import { corner, row, space, TOUCH_SIZE } from "../../Config/layout";
import { mendFor } from "./mends";
import { useChecks, useOrderFormContext } from "./orderFormContext";
import { placeOf, sectionOf } from "./sections";

// The rest move up as these are mended.
const MOST_LISTED = 30;

/** Each fault in plain words. A tap goes to its field, or mends it. */
const FaultList = ({ faults, onGoTo }) => {
    const styles = useStyles();
    const { t, nameOf, faultText } = useWords();
    const orderForm = useOrderFormContext();
    const lines = useChecks(state => state.order.lines);

    const subjectOf = fault => {
        const { list, at } = placeOf(fault);
        if (list === "lines" && lines[at]) {
            return nameOf(lines[at]);
        }
        return list === "payments" && at !== null
            ? t("payment.numbered", { number: at + 1 })
            : t(`sections.${sectionOf(fault)}`);
    };

    const goTo = fault => {
        const { list, at } = placeOf(fault);
        if (list === "payments" && at !== null) {
            orderForm.paymentActions.open(at);
        }
        onGoTo(sectionOf(fault));
        orderForm.checks.getState().seek(fault.path);
    };

    return (
        <View testID="faults" style={styles.list}>
            {faults.slice(0, MOST_LISTED).map(fault => {
                const mend = mendFor(fault, orderForm);
                return (
                    <View
                        key={`${fault.path} ${fault.code}`}
                        style={styles.fault}
                    >
                        <Touchable
                            onPress={() => goTo(fault)}
                            style={styles.row}
                        >
                            <View style={styles.words}>
                                <AppText variant="caption">
                                    {subjectOf(fault)}
                                </AppText>
                                <AppText variant="label" tone="danger">
                                    {faultText(fault)}
                                </AppText>
                            </View>
                            <Icon name="chevron-right" tone="danger" />
                        </Touchable>
                        {mend && (
                            <Button
                                look="outlined"
                                title={t(mend.titleKey, {
                                    available: fault.available,
                                })}
                                onPress={mend.apply}
                                style={styles.mend}
                            />
                        )}
                    </View>
                );
            })}
            {faults.length > MOST_LISTED && (
                <AppText tone="hint">
                    {t("form.moreFaults", {
                        count: faults.length - MOST_LISTED,
                    })}
                </AppText>
            )}
        </View>
    );
};

const useStyles = themedStyles(colours => ({
    list: { gap: space.sm },
    fault: {
        borderWidth: 1,
        borderRadius: corner.card,
        borderColor: colours.danger,
        backgroundColor: colours.tints.danger,
    },
    row: {
        ...row,
        minHeight: TOUCH_SIZE,
        paddingHorizontal: space.smd,
        paddingVertical: space.sm,
    },
    words: { flex: 1 },
    mend: {
        marginHorizontal: space.smd,
        marginBottom: space.smd,
        backgroundColor: colours.card,
    },
}));

export default FaultList;
