import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import AppText from "../../Components/AppText";
import { useWords } from "../../Components/words";
import OrderRow from "../orders/OrderRow";
import { contentsCaption } from "../orders/useUnsentRows";
import NewOrderButton from "../wizard/NewOrderButton";

const RecentOrders = ({ orders }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    const open = ({ id }) => navigation.navigate("Order", { id });
    return (
        <>
            <AppText role="heading" variant="strong">
                {t("home.recent")}
            </AppText>
            {orders.length === 0 && (
                <AppText tone="hint">{t("home.noRecent")}</AppText>
            )}
            {orders.map(order => (
                <OrderRow
                    key={order.id}
                    order={{ ...order, caption: contentsCaption(order, t) }}
                    onPress={open}
                >
                    {order.lines.length > 0 && (
                        <NewOrderButton look="tinted" pastOrder={order} />
                    )}
                </OrderRow>
            ))}
        </>
    );
};

export default memo(RecentOrders);
