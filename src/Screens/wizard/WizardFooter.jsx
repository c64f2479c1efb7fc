import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import Button from "../../Components/Button";
import FinalButton from "../../Components/FinalButton";
import IconButton from "../../Components/IconButton";
import { useWords } from "../../Components/words";
import { useChecks } from "../order-form/orderFormContext";

const WizardFooter = ({
    step,
    steps,
    isSubmitting,
    onGoTo,
    onShowLines,
    onSubmit,
}) => {
    const { t, taka } = useWords();
    const navigation = useNavigation();
    const count = useChecks(state => state.order.lines.length);
    const total = useChecks(state => state.totals.total);
    const at = steps.indexOf(step);
    const goBack = () => (at > 0 ? onGoTo(steps[at - 1]) : navigation.pop());
    const goOn = () => onGoTo(steps[at + 1]);

    if (step === "products") {
        return (
            <>
                <IconButton
                    isTinted
                    tone="primary"
                    icon="arrow-left"
                    label={t("common.back")}
                    onPress={goBack}
                    style={styles.backIcon}
                />
                <Button
                    look="outlined"
                    title={taka(total)}
                    caption={t("wizard.viewLines", { count })}
                    onPress={onShowLines}
                    style={styles.lines}
                />
                <Button
                    title={t(count > 0 ? "common.next" : "wizard.paymentOnly")}
                    onPress={goOn}
                    style={styles.onward}
                />
            </>
        );
    }
    const isReview = step === "review";
    const Onward = isReview ? FinalButton : Button;
    return (
        <>
            <Button
                look="outlined"
                title={t("common.back")}
                onPress={goBack}
                style={styles.third}
            />
            <Onward
                title={t(isReview ? "wizard.submit" : "common.next")}
                caption={count > 0 && t("wizard.total", { amount: total })}
                isBusy={isSubmitting}
                onPress={isReview ? onSubmit : goOn}
                style={styles.twoThirds}
            />
        </>
    );
};

const styles = StyleSheet.create({
    backIcon: { alignSelf: "center" },
    lines: { flexGrow: 1, maxWidth: "52%" },
    onward: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
    third: { flex: 1 },
    twoThirds: { flex: 2 },
});

export default WizardFooter;
