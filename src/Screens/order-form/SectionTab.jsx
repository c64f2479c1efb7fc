import { memo } from "react";
import { View } from "react-native";

import Icon from "../../Components/Icon";
import { themedStyles } from "../../Components/theme";
import Touchable from "../../Components/Touchable";
import { useWords } from "../../Components/words";
import { centred, corner, row, space, TOUCH_SIZE } from "../../Config/layout";
import { isShown } from "./checks";
import { useChecks } from "./orderFormContext";
import { SECTION_ICONS, sectionOf } from "./sections";

const SectionTab = ({
    section,
    isFirst,
    isLast,
    isCurrent,
    disabled,
    onOpen,
}) => {
    const styles = useStyles();
    const { t } = useWords();
    const name = t(`sections.${section}`);
    const isFaulty = useChecks(state =>
        state.faults.some(
            fault => sectionOf(fault) === section && isShown(fault, state),
        ),
    );
    return (
        <Touchable
            role="tab"
            aria-selected={isCurrent}
            label={isFaulty ? t("form.hasFaults", { name }) : name}
            disabled={disabled}
            onPress={() => onOpen(section)}
            style={styles.tab}
        >
            <View style={[styles.link, !isFirst && styles.drawn]} />
            <View style={[styles.disc, isCurrent && styles.current]}>
                <Icon
                    name={SECTION_ICONS[section]}
                    size={20}
                    tone={isCurrent ? "header" : "onHeader"}
                />
                {isFaulty && (
                    <View style={styles.mark}>
                        <Icon
                            name="exclamation-thick"
                            size={12}
                            tone="onFill"
                        />
                    </View>
                )}
            </View>
            <View style={[styles.link, !isLast && styles.drawn]} />
        </Touchable>
    );
};

const useStyles = themedStyles(colours => ({
    tab: { ...row, flex: 1, height: TOUCH_SIZE, paddingBottom: space.xs },
    link: { flex: 1, height: 2 },
    drawn: { backgroundColor: colours.onHeaderTint },
    disc: {
        ...centred,
        width: 34,
        height: 34,
        borderRadius: corner.pill,
        backgroundColor: colours.onHeaderTint,
        zIndex: 1,
    },
    current: { backgroundColor: colours.onHeader },
    mark: {
        ...centred,
        position: "absolute",
        top: -space.xs,
        right: -space.xs,
        width: 18,
        height: 18,
        borderRadius: corner.pill,
        borderWidth: 1,
        borderColor: colours.onHeader,
        backgroundColor: colours.danger,
    },
}));

export default memo(SectionTab);
