import { lineTotalOf, quantityOf } from "../../../rules/totals";
import AppText from "../../Components/AppText";
import Spread from "../../Components/Spread";
import { themedStyles } from "../../Components/theme";
import { useWords } from "../../Components/words";
import { space } from "../../Config/layout";

const LineSum = ({ line }) => {
    const styles = useStyles();
    const { taka, quantity } = useWords();
    return (
        <Spread style={styles.sum}>
            <AppText>{`${quantity(quantityOf(line), line.unit)} × ${taka(line.unitPrice)}`}</AppText>
            <AppText variant="label">{taka(lineTotalOf(line))}</AppText>
        </Spread>
    );
};

const useStyles = themedStyles(colours => ({
    sum: {
        paddingTop: space.xs,
        borderTopWidth: 1,
        borderColor: colours.border,
    },
}));

export default LineSum;
