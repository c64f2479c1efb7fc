import { View } from "react-native";

import { cardSurface, corner, space } from "../Config/layout";
import AppText from "./AppText";
import Button from "./Button";
import FormScroll from "./FormScroll";
import { themedStyles } from "./theme";
import { useWords } from "./words";

/** `action` holds the props of the confirming button. The buttons never scroll away. */
const DialogPanel = ({
    title,
    message,
    action,
    closeTitle,
    onClose,
    children,
}) => {
    const styles = useStyles();
    const { t } = useWords();
    return (
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
            <FormScroll
                style={styles.body}
                contentContainerStyle={styles.content}
            >
                <AppText role="heading" variant="strong">
                    {title}
                </AppText>
                {message && <AppText tone="hint">{message}</AppText>}
                {children}
            </FormScroll>
            <View style={styles.buttons}>
                <Button
                    look="outlined"
                    title={closeTitle ?? t("common.close")}
                    onPress={onClose}
                    style={styles.button}
                />
                <Button {...action} style={styles.button} />
            </View>
        </View>
    );
};

const useStyles = themedStyles(colours => ({
    dialog: {
        ...cardSurface(colours),
        flexShrink: 1,
        width: "100%",
        maxWidth: 380,
        borderRadius: corner.panel,
    },
    body: { flexGrow: 0 },
    content: { gap: space.sm, paddingBottom: 0 },
    buttons: { flexDirection: "row", gap: space.sm, padding: space.smd },
    button: { flex: 1 },
}));

export default DialogPanel;
