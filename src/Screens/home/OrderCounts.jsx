import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { SENT_STATUSES } from "../../../rules/orderTerms";
import AppText from "../../Components/AppText";
import { themedStyles, useFitsTwoColumns } from "../../Components/theme";
import TintedIcon from "../../Components/TintedIcon";
import Touchable from "../../Components/Touchable";
import { useWords } from "../../Components/words";
import { cardSurface, faintShadow, row, space } from "../../Config/layout";
import { STATUS_LOOKS } from "../../Config/statuses";

const ALL_LOOK = { tone: "hint", icon: "clipboard-text-outline" };

/** `counts` is null until the server has first answered. */
const OrderCounts = ({ counts }) => {
    const styles = useStyles();
    const { t, figure } = useWords();
    const navigation = useNavigation();
    const isWide = useFitsTwoColumns();
    const countOf = status =>
        (status ? [status] : SENT_STATUSES).reduce(
            (sum, each) => sum + counts[each],
            0,
        );

    return (
        <View style={styles.grid}>
            {[...SENT_STATUSES, undefined].map(status => {
                const { icon, tone } = STATUS_LOOKS[status] ?? ALL_LOOK;
                return (
                    <Touchable
                        key={icon}
                        onPress={() =>
                            navigation.navigate("Orders", { status })
                        }
                        style={[styles.card, isWide && row]}
                    >
                        <TintedIcon name={icon} tone={tone} />
                        <View style={styles.words}>
                            <AppText variant="heading">
                                {counts ? figure(countOf(status)) : "–"}
                            </AppText>
                            <AppText variant="caption" tone="hint">
                                {t(
                                    status
                                        ? `statuses.${status}`
                                        : "home.total",
                                )}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
};

const useStyles = themedStyles(colours => ({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    card: {
        ...cardSurface(colours),
        ...faintShadow,
        flexGrow: 1,
        flexBasis: "40%",
        columnGap: space.smd,
        padding: space.smd,
    },
    words: { flexShrink: 1 },
}));

export default OrderCounts;
