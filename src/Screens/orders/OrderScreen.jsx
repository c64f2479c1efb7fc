import { StyleSheet } from "react-native";

import { canReviewOrder } from "../../../rules/access";
import Button from "../../Components/Button";
import Screen from "../../Components/Screen";
import { useUser } from "../../Components/services";
import TitleBar from "../../Components/TitleBar";
import { useWords } from "../../Components/words";
import NewOrderButton from "../wizard/NewOrderButton";
import OrderDetail from "./OrderDetail";
import { useOrder } from "./orderQueries";
import OrderWait from "./OrderWait";
import StaleNotice from "./StaleNotice";

const OrderScreen = ({ route, navigation }) => {
    const { id } = route.params;
    const { t } = useWords();
    const user = useUser();
    const query = useOrder(id);
    const order = query.data;

    if (!order) {
        return <OrderWait title={t("orders.detail")} query={query} />;
    }
    const footer = canReviewOrder(user, order) ? (
        <Button
            title={t("approval.review")}
            onPress={() => navigation.navigate("Review", { id })}
            style={styles.button}
        />
    ) : (
        user.role === "dealer" &&
        order.lines.length > 0 && (
            <NewOrderButton
                look="tinted"
                pastOrder={order}
                style={styles.button}
            />
        )
    );
    return (
        <Screen
            header={<TitleBar title={t("orders.detail")} />}
            footer={footer}
        >
            <StaleNotice query={query} />
            <OrderDetail order={order} />
        </Screen>
    );
};

const styles = StyleSheet.create({ button: { flex: 1 } });

export default OrderScreen;
