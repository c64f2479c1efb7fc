import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import Badge from "../../../Components/Badge";
import { useWords } from "../../../Components/words";
import { space } from "../../../Config/layout";
import { useChecks } from "../orderFormContext";

/** A line's faults, and its price change if it was ordered before at another. */
const LineFlags = ({ line }) => {
    const { t, faultText } = useWords();
    const errors = useChecks(
        useShallow(({ faults }) =>
            faults.filter(({ lineId }) => lineId === line.id).map(faultText),
        ),
    );
    const { earlierPrice = line.unitPrice, unitPrice } = line;

    return errors.length > 0 || earlierPrice !== unitPrice ? (
        <View style={styles.flags}>
            {errors.map(error => (
                <Badge key={error} tone="danger" icon="alert-outline">
                    {error}
                </Badge>
            ))}
            {earlierPrice !== unitPrice && (
                <Badge tone="warning" icon="tag-outline">
                    {t("faults.priceChanged", {
                        was: earlierPrice,
                        now: unitPrice,
                    })}
                </Badge>
            )}
        </View>
    ) : null;
};

const styles = StyleSheet.create({
    flags: { alignItems: "flex-start", gap: space.xs },
});

export default LineFlags;
