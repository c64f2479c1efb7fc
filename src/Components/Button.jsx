import { ActivityIndicator, StyleSheet, View } from "react-native";

import { centred, corner, row, space, TOUCH_SIZE } from "../Config/layout";
import AppText from "./AppText";
import Icon from "./Icon";
import { useTheme } from "./theme";
import Touchable from "./Touchable";

/** A pill. `look` is "filled", "outlined", "tinted" or "plain". */
const Button = ({
    title,
    caption,
    icon,
    look = "filled",
    tone = "primary",
    isBusy = false,
    disabled,
    style,
    ...props
}) => {
    const { colours } = useTheme();
    const textTone = look === "filled" ? "onFill" : tone;
    const surface = {
        filled: { backgroundColor: colours[tone] },
        outlined: [styles.outlined, { borderColor: colours[tone] }],
        tinted: { backgroundColor: colours.tints[tone] },
    }[look];
    return (
        <Touchable
            disabled={disabled || isBusy}
            aria-busy={isBusy}
            style={[styles.pill, surface, style]}
            {...props}
        >
            {isBusy && (
                <ActivityIndicator
                    color={colours[textTone]}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {icon && <Icon name={icon} size={20} tone={textTone} />}
            <View style={[styles.words, isBusy && styles.unseen]}>
                <AppText variant="label" tone={textTone} style={styles.text}>
                    {title}
                </AppText>
                {caption && (
                    <AppText variant="tag" tone={textTone} style={styles.text}>
                        {caption}
                    </AppText>
                )}
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    pill: {
        ...row,
        ...centred,
        gap: space.xs,
        minHeight: TOUCH_SIZE,
        maxWidth: "100%",
        paddingHorizontal: space.smd,
        paddingVertical: space.xs,
        borderRadius: corner.sheet + space.xs,
    },
    outlined: { borderWidth: 1 },
    words: { flexShrink: 1 },
    unseen: { opacity: 0 },
    text: { textAlign: "center" },
});

export default Button;
