import { View } from "react-native";

import { quantityOf } from "../../../../rules/totals";
import { canRemoveLine } from "../../../../rules/ziEdit";
import AppText from "../../../Components/AppText";
import Captioned from "../../../Components/Captioned";
import Icon from "../../../Components/Icon";
import IconButton from "../../../Components/IconButton";
import { themedStyles } from "../../../Components/theme";
import Touchable from "../../../Components/Touchable";
import { useWords } from "../../../Components/words";
import { cardSurface, row, space } from "../../../Config/layout";
import LineSum from "../../summary/LineSum";
import { useChecks, useOrderFormContext } from "../orderFormContext";
import LineFlags from "./LineFlags";

const LineRow = ({ line, onEdit }) => {
    const styles = useStyles();
    const { t, nameOf, quantity } = useWords();
    const { role, lineActions } = useOrderFormContext();
    const isFaulty = useChecks(({ faults }) =>
        faults.some(({ lineId }) => lineId === line.id),
    );

    return (
        <View testID="line" style={[styles.card, isFaulty && styles.faulty]}>
            <Touchable onPress={() => onEdit(line)} style={styles.body}>
                <View style={styles.heading}>
                    <Captioned
                        title={nameOf(line)}
                        caption={line.code}
                        style={styles.name}
                    >
                        {role === "zi" && (
                            <AppText
                                variant="tag"
                                tone={
                                    quantityOf(line) === line.requestedQty
                                        ? "hint"
                                        : "warning"
                                }
                            >
                                {line.addedBy === "zi"
                                    ? t("lines.addedByZi")
                                    : t("lines.requestedCount", {
                                          quantity: quantity(
                                              line.requestedQty,
                                              line.unit,
                                          ),
                                      })}
                            </AppText>
                        )}
                    </Captioned>
                    <Icon name="pencil-outline" size={20} tone="primary" />
                </View>
                <LineSum line={line} />
                <LineFlags line={line} />
            </Touchable>
            {canRemoveLine(role, line) && (
                <IconButton
                    icon="trash-can-outline"
                    tone="danger"
                    label={t("lines.remove", { name: nameOf(line) })}
                    onPress={() => lineActions.remove(line.id)}
                    style={styles.remove}
                />
            )}
        </View>
    );
};

const useStyles = themedStyles(colours => ({
    card: { ...row, ...cardSurface(colours) },
    faulty: { borderColor: colours.danger },
    body: {
        flex: 1,
        gap: space.xs,
        paddingHorizontal: space.smd,
        paddingVertical: space.sm,
    },
    heading: { flexDirection: "row", gap: space.xs },
    name: { flex: 1 },
    remove: {
        alignSelf: "stretch",
        height: "auto",
        borderRadius: 0,
        borderLeftWidth: 1,
        borderColor: colours.border,
    },
}));

export default LineRow;
