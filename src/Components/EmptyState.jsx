import { StyleSheet, View } from "react-native";

import { space } from "../Config/layout";
import AppText from "./AppText";
import Button from "./Button";
import TintedIcon from "./TintedIcon";

/** `action` holds the props of a button that says what to do next. */
const EmptyState = ({ icon, tone = "hint", title, hint, action }) => (
    <View style={styles.state}>
        <TintedIcon name={icon} tone={tone} size={72} isRound />
        <AppText role="heading" variant="title" style={styles.text}>
            {title}
        </AppText>
        {hint && (
            <AppText tone="hint" style={styles.text}>
                {hint}
            </AppText>
        )}
        {action && <Button look="outlined" {...action} style={styles.action} />}
    </View>
);

const styles = StyleSheet.create({
    state: {
        alignItems: "center",
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.lg,
    },
    text: { textAlign: "center", maxWidth: "100%" },
    action: { marginTop: space.sm, paddingHorizontal: space.lg },
});

export default EmptyState;
