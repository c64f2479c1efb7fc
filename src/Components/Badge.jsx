import { StyleSheet, View } from "react-native";

import { corner, row, space } from "../Config/layout";
import AppText from "./AppText";
import Icon from "./Icon";
import { useTheme } from "./theme";

const Badge = ({ tone, icon, children }) => (
    <View
        style={[
            styles.badge,
            { backgroundColor: useTheme().colours.tints[tone] },
        ]}
    >
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <AppText variant="tag" tone={tone} style={styles.text}>
            {children}
        </AppText>
    </View>
);

const styles = StyleSheet.create({
    badge: {
        ...row,
        gap: space.xs,
        maxWidth: "100%",
        paddingHorizontal: space.sm,
        paddingVertical: 2,
        borderRadius: corner.card,
    },
    text: { flexShrink: 1 },
});

export default Badge;
