import { StyleSheet, View } from "react-native";

import { finalQuantityOf } from "../../../rules/totals";
import AppText from "../../Components/AppText";
import Spread from "../../Components/Spread";
import { useFitsTwoColumns } from "../../Components/theme";
import { useWords } from "../../Components/words";

/** A line's quantity at each stage, with a dash for a stage that it has not had. */
const LineStages = ({ line, status }) => {
    const { t, figure } = useWords();
    const isWide = useFitsTwoColumns();
    const final = finalQuantityOf(line, status);
    const stages = {
        requested: line.requestedQty || null,
        approved: status === "approved" ? final : line.approvedQty,
        final,
    };
    const Stage = isWide ? View : Spread;
    return (
        <View style={isWide && styles.columns}>
            {Object.entries(stages).map(([stage, count]) => (
                <Stage
                    key={stage}
                    testID={`${stage}-quantity`}
                    style={isWide && styles.column}
                >
                    <AppText variant="caption" tone="hint">
                        {t(`stages.${stage}`)}
                    </AppText>
                    <AppText
                        variant="label"
                        tone={
                            count === null || count === line.requestedQty
                                ? "text"
                                : "warning"
                        }
                    >
                        {count === null ? "–" : figure(count)}
                    </AppText>
                </Stage>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    columns: { flexDirection: "row" },
    column: { flex: 1 },
});

export default LineStages;
