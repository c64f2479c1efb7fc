import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "../../Components/Button";
import Fact from "../../Components/Fact";
import Notice from "../../Components/Notice";
import Sheet from "../../Components/Sheet";
import { useWords } from "../../Components/words";
import { space } from "../../Config/layout";
import { useChecks } from "../order-form/orderFormContext";
import LineList from "../order-form/products/LineList";
import ProductFinder from "../order-form/products/ProductFinder";
import TotalsCard from "../summary/TotalsCard";

const ReviewLines = () => {
    const { t, dateTime } = useWords();
    const order = useChecks(state => state.context.accepted);
    const totals = useChecks(state => state.totals);
    const [isAdding, setIsAdding] = useState(false);
    const stopAdding = () => setIsAdding(false);

    const heading = (
        <View style={styles.heading}>
            <TotalsCard totals={totals}>
                <Fact
                    label={dateTime(order.submittedAt)}
                >{`${order.dealerName} · ${order.locationName}`}</Fact>
            </TotalsCard>
            {order.remarks ? (
                <Notice
                    icon="note-text-outline"
                    title={t("fields.remarks")}
                    hint={order.remarks}
                />
            ) : null}
            <Button
                look="outlined"
                icon="plus"
                title={t("approval.addProduct")}
                onPress={() => setIsAdding(true)}
            />
        </View>
    );

    return (
        <>
            <LineList heading={heading} />
            {isAdding && (
                <Sheet title={t("approval.addProduct")} onClose={stopAdding}>
                    <ProductFinder autoFocus onAdded={stopAdding} />
                </Sheet>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    heading: { gap: space.sm, paddingVertical: space.smd },
});

export default ReviewLines;
