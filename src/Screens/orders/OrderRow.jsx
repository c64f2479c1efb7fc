import { View } from "react-native";

import { dateOfOrder } from "../../../rules/periods";
import AppText from "../../Components/AppText";
import Spread from "../../Components/Spread";
import StatusBadge from "../../Components/StatusBadge";
import { themedStyles } from "../../Components/theme";
import Touchable from "../../Components/Touchable";
import { useWords } from "../../Components/words";
import { cardSurface, space } from "../../Config/layout";

/** `children` are the row's own buttons. Without `onPress` it only informs. */
const OrderRow = ({ order, onPress, children }) => {
    const styles = useStyles();
    const { t, taka, dateTime } = useWords();
    const status = order.shownStatus ?? order.status;
    const isPaymentOnly = order.total === 0 && order.paidTotal > 0;
    const Body = onPress ? Touchable : View;
    return (
        <View
            testID="order"
            style={[styles.card, status === "returned" && styles.returned]}
        >
            <Body
                {...(onPress && { onPress: () => onPress(order) })}
                style={styles.body}
            >
                <Spread>
                    <AppText variant="label">
                        {order.number ?? t("unsent.noNumber")}
                    </AppText>
                    <AppText variant={isPaymentOnly ? "label" : "strong"}>
                        {isPaymentOnly
                            ? t("orders.paidOnly", { amount: order.paidTotal })
                            : taka(order.total)}
                    </AppText>
                </Spread>
                <AppText variant="caption">
                    {order.caption ?? order.dealerName}
                </AppText>
                <Spread>
                    <AppText variant="caption" tone="hint">
                        {dateTime(dateOfOrder(order))}
                    </AppText>
                    <StatusBadge status={status} />
                </Spread>
            </Body>
            {children && <View style={styles.actions}>{children}</View>}
        </View>
    );
};

const useStyles = themedStyles(colours => ({
    card: cardSurface(colours),
    returned: { borderColor: colours.danger },
    body: { gap: 2, padding: space.smd },
    actions: {
        gap: space.sm,
        paddingHorizontal: space.smd,
        paddingBottom: space.smd,
    },
}));

export default OrderRow;
