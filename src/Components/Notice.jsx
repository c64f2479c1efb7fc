import { StyleSheet, View } from "react-native";

import { corner, row, space, TOUCH_SIZE } from "../Config/layout";
import AppText from "./AppText";
import Icon from "./Icon";
import { useTheme } from "./theme";
import Touchable from "./Touchable";

const ICONS = {
    primary: "information-outline",
    success: "check-circle-outline",
    warning: "alert-outline",
    danger: "alert-circle-outline",
};

/** A tinted message. As a strip it runs from edge to edge. */
const Notice = ({
    tone = "primary",
    icon = ICONS[tone],
    title,
    hint,
    isStrip = false,
    onPress,
    children,
}) => {
    const { colours } = useTheme();
    const Box = onPress ? Touchable : View;
    const surface = {
        backgroundColor: colours.tints[tone],
        borderColor: colours[tone],
    };
    return (
        <Box
            {...(onPress
                ? { onPress }
                : { role: tone === "danger" ? "alert" : "status" })}
            aria-live="polite"
            style={[
                styles.notice,
                !isStrip && styles.boxed,
                onPress && styles.target,
                surface,
            ]}
        >
            <Icon name={icon} tone={tone} />
            <View style={styles.words}>
                <AppText variant="label" tone={tone}>
                    {title}
                </AppText>
                {hint && <AppText variant="caption">{hint}</AppText>}
            </View>
            {children}
            {onPress && <Icon name="chevron-right" tone={tone} />}
        </Box>
    );
};

const styles = StyleSheet.create({
    notice: {
        ...row,
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    boxed: {
        borderWidth: 1,
        borderRadius: corner.card,
        paddingHorizontal: space.smd,
    },
    target: { minHeight: TOUCH_SIZE },
    words: { flex: 1 },
});

export default Notice;
