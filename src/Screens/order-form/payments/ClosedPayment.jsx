import { View } from "react-native";

import { typedAmountOf } from "../../../../rules/orderForm";
import AppText from "../../../Components/AppText";
import Icon from "../../../Components/Icon";
import { themedStyles } from "../../../Components/theme";
import Touchable from "../../../Components/Touchable";
import { useWords } from "../../../Components/words";
import { cardSurface, row, space } from "../../../Config/layout";
import PaymentSlip from "../../slips/PaymentSlip";
import PaymentFacts from "../../summary/PaymentFacts";
import { useChecks, useOrderFormContext } from "../orderFormContext";

const ClosedPayment = ({ payment, at }) => {
    const styles = useStyles();
    const { faultText } = useWords();
    const { paymentActions } = useOrderFormContext();
    const error = useChecks(({ faults }) =>
        faultText(
            faults.find(({ path }) => path.startsWith(`payments.${at}.`)),
        ),
    );
    return (
        <View style={[styles.card, error && styles.faulty]}>
            <Touchable
                testID="payment"
                onPress={() => paymentActions.open(at)}
                style={styles.body}
            >
                <View style={styles.words}>
                    <PaymentFacts
                        payment={{ ...payment, amount: typedAmountOf(payment) }}
                    />
                    {error && (
                        <AppText variant="tag" tone="danger">
                            {error}
                        </AppText>
                    )}
                </View>
                <Icon name="pencil-outline" tone="primary" />
            </Touchable>
            <PaymentSlip payment={payment} />
        </View>
    );
};

const useStyles = themedStyles(colours => ({
    card: {
        ...row,
        ...cardSurface(colours),
        gap: space.sm,
        paddingHorizontal: space.smd,
    },
    body: { ...row, flex: 1, gap: space.sm, paddingVertical: space.smd },
    faulty: { borderColor: colours.danger },
    words: { flex: 1 },
}));

export default ClosedPayment;
