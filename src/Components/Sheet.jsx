import { useLayoutEffect } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { corner, row, space } from "../Config/layout";
import AppText from "./AppText";
import IconButton from "./IconButton";
import Overlay from "./Overlay";
import { themedStyles } from "./theme";
import { useWords } from "./words";

/** A panel from the bottom. A short one leaves the upper part of the screen in sight. */
const Sheet = ({ title, isShort = false, onClose, children }) => {
    const styles = useStyles();
    const { t } = useWords();
    const { bottom } = useSafeAreaInsets();
    useLayoutEffect(() => {
        Keyboard.dismiss();
    }, []);
    return (
        <Overlay onClose={onClose} style={styles.place}>
            <View
                role="dialog"
                aria-modal
                aria-label={title}
                style={[
                    styles.sheet,
                    isShort && styles.short,
                    { paddingBottom: bottom },
                ]}
            >
                <View style={styles.handle} />
                <View style={styles.heading}>
                    <AppText
                        role="heading"
                        variant="title"
                        style={styles.title}
                    >
                        {title}
                    </AppText>
                    <IconButton
                        icon="close"
                        label={t("common.close")}
                        onPress={onClose}
                    />
                </View>
                {children}
            </View>
        </Overlay>
    );
};

const useStyles = themedStyles(colours => ({
    place: { margin: 0, justifyContent: "flex-end" },
    sheet: {
        height: "92%",
        borderTopLeftRadius: corner.sheet,
        borderTopRightRadius: corner.sheet,
        backgroundColor: colours.card,
    },
    short: { maxHeight: 440 },
    handle: {
        alignSelf: "center",
        width: 40,
        height: 4,
        marginTop: space.sm,
        borderRadius: corner.pill,
        backgroundColor: colours.border,
    },
    heading: { ...row, paddingLeft: space.md, paddingRight: space.xs },
    title: { flex: 1 },
}));

export default Sheet;
