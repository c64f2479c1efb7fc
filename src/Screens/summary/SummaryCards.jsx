import { StyleSheet, View } from "react-native";

import { findById } from "../../../rules/reference";
import AmountRow from "../../Components/AmountRow";
import Card from "../../Components/Card";
import Fact from "../../Components/Fact";
import { useReference } from "../../Components/services";
import { useWords } from "../../Components/words";
import { row, space } from "../../Config/layout";
import PaymentSlip from "../slips/PaymentSlip";
import PaymentFacts from "./PaymentFacts";

/** All of an order but its lines. A part with nothing in it is left out. */
const SummaryCards = ({ order }) => {
    const { t } = useWords();
    const { creditAreas, locations } = useReference(state => state.data);
    const allocations = order.allocations.filter(({ amount }) => amount > 0);

    return (
        <>
            {order.payments.length > 0 && (
                <Card icon="cash-multiple" title={t("summary.payments")}>
                    {order.payments.map(payment => (
                        <View key={payment.id} style={styles.payment}>
                            <View style={styles.facts}>
                                <PaymentFacts payment={payment} />
                            </View>
                            <PaymentSlip payment={payment} />
                        </View>
                    ))}
                </Card>
            )}
            {allocations.length > 0 && (
                <Card icon="chart-pie" title={t("sections.allocation")}>
                    {allocations.map(({ id, creditAreaId, amount }) => (
                        <AmountRow
                            key={id}
                            label={
                                findById(creditAreas, creditAreaId)?.name ??
                                t("allocation.area")
                            }
                            amount={amount}
                        />
                    ))}
                </Card>
            )}
            <Card icon="truck-outline" title={t("summary.delivery")}>
                <Fact label={t("sections.location")}>
                    {order.locationName ??
                        findById(locations, order.locationId)?.name}
                </Fact>
                <Fact label={t("fields.transportType")}>
                    {order.transportType &&
                        t(`transport.${order.transportType}`)}
                </Fact>
                <Fact label={t("fields.deliveryAddress")}>
                    {order.deliveryAddress}
                </Fact>
                <Fact label={t("fields.loadingInstructions")}>
                    {order.loadingInstructions}
                </Fact>
            </Card>
            {Boolean(order.remarks || order.ziNote) && (
                <Card icon="note-text-outline" title={t("summary.notes")}>
                    <Fact label={t("fields.remarks")}>{order.remarks}</Fact>
                    <Fact label={t("fields.ziNote")}>{order.ziNote}</Fact>
                </Card>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    payment: { ...row, gap: space.sm },
    facts: { flex: 1 },
});

export default SummaryCards;
