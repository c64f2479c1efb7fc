import { useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { totalsOf } from "../../../rules/totals";
import AppText from "../../Components/AppText";
import FormScroll from "../../Components/FormScroll";
import Later from "../../Components/Later";
import List from "../../Components/List";
import { useWords } from "../../Components/words";
import { space } from "../../Config/layout";
import SummaryCards from "./SummaryCards";
import SummaryLine from "./SummaryLine";
import TotalsCard from "./TotalsCard";

/** A whole order, read-only. `LineDetail` is a component that says more of each line. */
const OrderSummary = ({ order, above, below, LineDetail }) => {
    const { t } = useWords();
    const renderLine = useCallback(
        ({ item }) => (
            <SummaryLine line={item}>
                <LineDetail line={item} status={order.status} />
            </SummaryLine>
        ),
        [order.status],
    );
    const opening = (
        <>
            {above}
            <TotalsCard totals={totalsOf(order)} />
        </>
    );
    const closing = (
        <>
            <SummaryCards order={order} />
            {below}
        </>
    );

    if (order.lines.length === 0) {
        return (
            <FormScroll>
                {opening}
                {closing}
            </FormScroll>
        );
    }
    return (
        <List
            data={order.lines}
            renderItem={renderLine}
            ListHeaderComponent={
                <View style={styles.cards}>
                    {opening}
                    <AppText role="heading" variant="strong">
                        {t("products.count", { count: order.lines.length })}
                    </AppText>
                </View>
            }
            ListFooterComponent={
                <View style={styles.cards}>
                    <Later>{closing}</Later>
                </View>
            }
        />
    );
};

const styles = StyleSheet.create({
    cards: { gap: space.smd, paddingTop: space.md, paddingBottom: space.sm },
});

export default OrderSummary;
