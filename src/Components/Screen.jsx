import { useState } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { space } from "../Config/layout";
import DraftAlerts from "./DraftAlerts";
import OverlayHost from "./OverlayHost";
import { themedStyles } from "./theme";

// Under this height, which is a small phone with its keyboard open, the header
// gives its room to what is being typed.
const ROOM_FOR_HEADER = 460;

/** The frame of each signed-in screen. `draftId` is the draft that it shows, if any. */
const Screen = ({ header, footer, draftId, children }) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const [isCramped, setIsCramped] = useState(false);
    const measure = ({ nativeEvent: { layout } }) =>
        setIsCramped(
            layout.height > 0 && layout.height - insets.top < ROOM_FOR_HEADER,
        );

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
            <View style={styles.fill} onLayout={measure}>
                <View style={[styles.statusBar, { height: insets.top }]} />
                <OverlayHost>
                    <View style={isCramped && styles.hidden}>{header}</View>
                    <DraftAlerts shownDraftId={draftId} isCramped={isCramped} />
                    <View style={styles.fill}>{children}</View>
                    {footer && (
                        <View testID="footer" style={styles.footer}>
                            {footer}
                        </View>
                    )}
                    {!isCramped && (
                        <View
                            style={[
                                footer && styles.underFooter,
                                { height: insets.bottom },
                            ]}
                        />
                    )}
                </OverlayHost>
            </View>
        </KeyboardAvoidingView>
    );
};

const useStyles = themedStyles(colours => ({
    page: { flex: 1, backgroundColor: colours.page },
    fill: { flex: 1 },
    hidden: { display: "none" },
    statusBar: { backgroundColor: colours.header },
    footer: {
        flexDirection: "row",
        gap: space.sm,
        paddingHorizontal: space.smd,
        paddingVertical: space.sm,
        borderTopWidth: 1,
        borderColor: colours.border,
        backgroundColor: colours.card,
    },
    underFooter: { backgroundColor: colours.card },
}));

export default Screen;
