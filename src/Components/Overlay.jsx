import { useContext, useId, useLayoutEffect } from "react";
import { StyleSheet } from "react-native";
import Modal from "react-native-modal";

import { space } from "../Config/layout";
import { SetOverlaysContext } from "./OverlayHost";
import { useTheme } from "./theme";

const APPEAR = { from: { opacity: 0.8 }, to: { opacity: 1 } };
const APPEAR_MS = 100;

/**
 * A modal that is open while it is mounted. It is drawn inside its screen and
 * not in a native window of its own, so the keyboard stays up as the focus moves
 * in and out of it, and one can open on top of another.
 * Its children arrive a render late, which would undo each keystroke on a phone, so
 * the state of a text field must be held inside it.
 */
const Overlay = ({ onClose, style = styles.centre, children }) => {
    const id = useId();
    const { isDark } = useTheme();
    const setOverlays = useContext(SetOverlaysContext);

    useLayoutEffect(() => {
        const modal = (
            <Modal
                isVisible
                coverScreen={false}
                useNativeDriver
                animationIn={APPEAR}
                animationInTiming={APPEAR_MS}
                backdropOpacity={isDark ? 0.8 : 0.55}
                backdropTransitionInTiming={APPEAR_MS}
                onBackdropPress={onClose}
                onBackButtonPress={onClose}
                style={style}
            >
                {children}
            </Modal>
        );
        setOverlays(overlays => ({ ...overlays, [id]: modal }));
    }, [id, setOverlays, isDark, onClose, style, children]);

    useLayoutEffect(
        () => () => setOverlays(({ [id]: closed, ...others }) => others),
        [id, setOverlays],
    );

    return null;
};

const styles = StyleSheet.create({
    centre: {
        margin: 0,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        alignItems: "center",
    },
});

export default Overlay;
