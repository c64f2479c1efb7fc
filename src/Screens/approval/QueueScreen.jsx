import { useCallback } from "react";

import EmptyState from "../../Components/EmptyState";
import Notice from "../../Components/Notice";
import Screen from "../../Components/Screen";
import { useAccount } from "../../Components/services";
import TitleBar from "../../Components/TitleBar";
import { useWords } from "../../Components/words";
import OrderPages from "../orders/OrderPages";
import { useOrderPages } from "../orders/orderQueries";

const QueueScreen = ({ route, navigation }) => {
    const { t } = useWords();
    const { client } = useAccount();
    const { query, orders } = useOrderPages(["queue"], cursor =>
        client.listQueue({ cursor }),
    );
    const decided = route.params?.decided;
    const open = useCallback(
        ({ id }) => navigation.navigate("Review", { id }),
        [navigation],
    );

    return (
        <Screen
            header={
                <TitleBar
                    title={t("approval.queue")}
                    caption={t("approval.oldestFirst")}
                />
            }
        >
            {decided && (
                <Notice
                    isStrip
                    tone="success"
                    title={t(`approval.${decided.status}`, {
                        number: decided.number,
                    })}
                />
            )}
            <OrderPages
                query={query}
                orders={orders.filter(({ id }) => id !== decided?.id)}
                empty={
                    <EmptyState
                        icon="check-all"
                        title={t("approval.none")}
                        hint={t("approval.noneHint")}
                    />
                }
                onOpen={open}
            />
        </Screen>
    );
};

export default QueueScreen;
