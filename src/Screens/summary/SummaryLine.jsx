import { View } from "react-native";

import Captioned from "../../Components/Captioned";
import { themedStyles } from "../../Components/theme";
import { useWords } from "../../Components/words";
import { lineCard } from "../../Config/layout";
import LineSum from "./LineSum";

const SummaryLine = ({ line, children }) => {
    const styles = useStyles();
    const { nameOf } = useWords();
    return (
        <View testID="summary-line" style={styles.card}>
            <Captioned title={nameOf(line)} caption={line.code} />
            {children}
            <LineSum line={line} />
        </View>
    );
};

const useStyles = themedStyles(colours => ({
    card: lineCard(colours),
}));

export default SummaryLine;
