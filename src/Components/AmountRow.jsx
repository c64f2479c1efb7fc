import AppText from "./AppText";
import Spread from "./Spread";
import { useWords } from "./words";

const AmountRow = ({ label, amount, tone, variant = "label" }) => (
    <Spread>
        <AppText tone={tone}>{label}</AppText>
        <AppText tone={tone} variant={variant}>
            {useWords().taka(amount)}
        </AppText>
    </Spread>
);

export default AmountRow;
