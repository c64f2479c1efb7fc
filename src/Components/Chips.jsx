import { memo } from "react";
import { ScrollView, View } from "react-native";

import { centred, corner, row, space, TOUCH_SIZE } from "../Config/layout";
import AppText from "./AppText";
import { themedStyles } from "./theme";
import Touchable from "./Touchable";

/** One choice among `options`, each `{ value, title }`. They wrap unless `scrolls`. */
const Chips = ({ label, options, value, onChange, scrolls = false }) => {
    const styles = useStyles();
    const chips = options.map(option => {
        const isChosen = option.value === value;
        return (
            <Touchable
                key={option.value}
                role="radio"
                aria-checked={isChosen}
                onPress={() => onChange(option.value)}
                style={styles.target}
            >
                <View style={[styles.chip, isChosen && styles.chosen]}>
                    <AppText
                        variant="label"
                        tone={isChosen ? "onFill" : "text"}
                    >
                        {option.title}
                    </AppText>
                </View>
            </Touchable>
        );
    });
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={!scrolls && styles.wrapping}
        >
            {scrolls ? (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.scrolling}
                >
                    {chips}
                </ScrollView>
            ) : (
                chips
            )}
        </View>
    );
};

const GAP = 6;

const useStyles = themedStyles(colours => ({
    wrapping: { ...row, flexWrap: "wrap", columnGap: GAP },
    scrolling: { gap: GAP, paddingHorizontal: space.md },
    target: {
        justifyContent: "center",
        minHeight: TOUCH_SIZE,
        maxWidth: "100%",
    },
    chip: {
        ...centred,
        minWidth: TOUCH_SIZE,
        minHeight: 36,
        paddingHorizontal: 10,
        paddingVertical: space.xs,
        borderRadius: corner.sheet,
        borderWidth: 1,
        borderColor: colours.border,
        backgroundColor: colours.card,
    },
    chosen: { borderColor: colours.primary, backgroundColor: colours.primary },
}));

export default memo(Chips);
