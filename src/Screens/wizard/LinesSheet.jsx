import { StyleSheet } from "react-native";

import Button from "../../Components/Button";
import Sheet from "../../Components/Sheet";
import { useWords } from "../../Components/words";
import { space } from "../../Config/layout";
import { useChecks } from "../order-form/orderFormContext";
import LineList from "../order-form/products/LineList";

const LinesSheet = ({ onClose }) => {
    const { t } = useWords();
    const count = useChecks(state => state.order.lines.length);
    const total = useChecks(state => state.totals.total);
    return (
        <Sheet title={t("lines.title", { count })} onClose={onClose}>
            <LineList />
            <Button
                title={t("common.done")}
                caption={t("wizard.total", { amount: total })}
                onPress={onClose}
                style={styles.done}
            />
        </Sheet>
    );
};

const styles = StyleSheet.create({
    done: { marginHorizontal: space.md, marginVertical: space.sm },
});

export default LinesSheet;
