import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import Button from "../../Components/Button";
import CatalogueWait from "../../Components/CatalogueWait";
import FormScroll from "../../Components/FormScroll";
import Later from "../../Components/Later";
import Notice from "../../Components/Notice";
import Screen from "../../Components/Screen";
import {
    useAccount,
    useIsOnline,
    useReference,
    useUser,
} from "../../Components/services";
import { useIsOnScreen } from "../../Components/useIsOnScreen";
import { useWords } from "../../Components/words";
import { searchOf } from "../order-form/products/catalogue";
import { PENDING_POLL_MS } from "../orders/orderQueries";
import NewOrderButton from "../wizard/NewOrderButton";
import ActionTiles from "./ActionTiles";
import Greeting from "./Greeting";
import OrderCounts from "./OrderCounts";
import RecentOrders from "./RecentOrders";
import UnsentBanner from "./UnsentBanner";

const useFreshHistory = () => {
    const history = useStore(useAccount().history);
    const isOnScreen = useIsOnScreen();
    const { refresh } = history;
    const awaitsDecision = history.counts?.pending > 0;

    useEffect(() => {
        if (isOnScreen) {
            refresh();
        }
    }, [isOnScreen, refresh]);

    useEffect(() => {
        if (isOnScreen && awaitsDecision) {
            const timer = setInterval(refresh, PENDING_POLL_MS);
            return () => clearInterval(timer);
        }
    }, [isOnScreen, awaitsDecision, refresh]);

    return history;
};

// Indexing once Home is drawn spares the dealer the wait on the Products step.
const useIndexedCatalogue = () => {
    const products = useReference(state => state.data.products);
    useEffect(() => {
        const timer = setTimeout(() => searchOf(products));
        return () => clearTimeout(timer);
    }, [products]);
};

const HomeScreen = ({ navigation }) => {
    const { t } = useWords();
    const isDealer = useUser().role === "dealer";
    const isOnline = useIsOnline();
    const hasNoCatalogue = useReference(state => state.phase === "failed");
    const { counts, recentOrders } = useFreshHistory();
    useIndexedCatalogue();

    const footer = isDealer ? (
        <NewOrderButton style={styles.button} />
    ) : (
        <Button
            icon="clipboard-check-outline"
            title={t("home.queue")}
            onPress={() => navigation.navigate("Queue")}
            style={styles.button}
        />
    );

    return (
        <Screen header={<Greeting />} footer={footer}>
            {!isOnline && (
                <Notice
                    isStrip
                    tone="hint"
                    icon="wifi-off"
                    title={t(
                        isDealer
                            ? "home.offlineDealer"
                            : "approval.needsConnection",
                    )}
                />
            )}
            <FormScroll>
                {hasNoCatalogue && <CatalogueWait />}
                {isDealer && <UnsentBanner />}
                <OrderCounts counts={counts} />
                <ActionTiles />
                {isDealer && counts && (
                    <Later>
                        <RecentOrders orders={recentOrders} />
                    </Later>
                )}
            </FormScroll>
        </Screen>
    );
};

const styles = StyleSheet.create({ button: { flex: 1, minHeight: 52 } });

export default HomeScreen;
