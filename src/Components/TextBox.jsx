import { useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, TextInput } from "react-native";

import { TOUCH_SIZE } from "../Config/layout";
import { hasBangla } from "../Config/type";
import { useTheme } from "./theme";
import { useWords } from "./words";

const wholeOf = text => ({ start: 0, end: text.length });

/**
 * A bare input in the theme's type. Its ref has `focus()`, and `select()`, after
 * which typing replaces the text. `autoFocus` selects too.
 */
const TextBox = ({
    ref,
    label,
    value,
    variant = "large",
    autoFocus,
    onChangeText,
    style,
    ...props
}) => {
    const { colours, latin, bangla, isDark, systemScaleLimit } = useTheme();
    const { language } = useWords();
    const input = useRef(null);
    // Set only until the user next acts: a controlled selection fights the keyboard.
    const [selection, setSelection] = useState(
        autoFocus && value ? wholeOf(value) : undefined,
    );

    useImperativeHandle(ref, () => ({
        focus: () => input.current.focus(),
        select: () => {
            input.current.focus();
            setSelection(wholeOf(value));
        },
    }));

    const isBangla = language === "bn" || hasBangla(value);
    const { fontFamily, fontSize } = (isBangla ? bangla : latin)[variant];
    return (
        <TextInput
            ref={input}
            aria-label={label}
            value={value}
            autoFocus={autoFocus}
            selection={selection}
            onSelectionChange={() => setSelection(undefined)}
            onChangeText={text => {
                setSelection(undefined);
                onChangeText(text);
            }}
            keyboardAppearance={isDark ? "dark" : "light"}
            maxFontSizeMultiplier={systemScaleLimit}
            placeholderTextColor={colours.hint}
            cursorColor={colours.primary}
            style={[
                styles.box,
                { fontFamily, fontSize, color: colours.text },
                style,
            ]}
            {...props}
        />
    );
};

/** For codes and IDs, which a keyboard must not correct. */
export const VERBATIM = {
    autoCapitalize: "none",
    autoCorrect: false,
    spellCheck: false,
};

/** Keeps the keyboard up after its Enter key. */
export const STAYS_FOCUSED = { blurOnSubmit: false };

const styles = StyleSheet.create({
    box: { flex: 1, minWidth: 0, minHeight: TOUCH_SIZE, padding: 0 },
});

export default TextBox;
