import { StyleSheet } from "react-native";

import { dueOf } from "../../../rules/totals";
import AmountRow from "../../Components/AmountRow";
import Card from "../../Components/Card";
import { useWords } from "../../Components/words";
import { space } from "../../Config/layout";

const TotalsCard = ({ totals, children }) => {
    const { t } = useWords();
    const due = dueOf(totals);
    return (
        <Card testID="totals" style={styles.card}>
            {children}
            <AmountRow
                label={t("totals.total")}
                amount={totals.total}
                variant="strong"
            />
            <AmountRow label={t("totals.paid")} amount={totals.paidTotal} />
            <AmountRow
                label={t(due < 0 ? "totals.advance" : "totals.due")}
                amount={Math.abs(due)}
                tone={due > 0 ? "warning" : "success"}
            />
        </Card>
    );
};

const styles = StyleSheet.create({ card: { gap: space.xs } });

export default TotalsCard;
