import { View } from "react-native";

import AppText from "../../Components/AppText";
import { themedStyles } from "../../Components/theme";
import { useWords } from "../../Components/words";
import { cardSurface, space } from "../../Config/layout";
import LineSum from "./LineSum";

const SummaryLine = ({ line, children }) => {
    const styles = useStyles();
    const { nameOf } = useWords();
    return (
        <View testID="summary-line" style={styles.card}>
            <View>
                <AppText variant="label">{nameOf(line)}</AppText>
                <AppText variant="caption" tone="hint">
                    {line.code}
                </AppText>
            </View>
            {children}
            <LineSum line={line} />
        </View>
    );
};

const useStyles = themedStyles(colours => ({
    card: {
        ...cardSurface(colours),
        gap: space.xs,
        paddingHorizontal: space.smd,
        paddingVertical: space.sm,
    },
}));

export default SummaryLine;
