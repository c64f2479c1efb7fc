import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";

import { corner, row, space } from "../Config/layout";
import Field from "./Field";
import Icon from "./Icon";
import TextBox from "./TextBox";
import { themedStyles, useTheme } from "./theme";

// Larger text needs both taller lines and more of them.
const multilineHeight = textScale => 80 * textScale ** 2;

/**
 * It takes the focus when `isSought` turns true. A pill shows its label inside.
 * `icon` and `trailing` stand within its border, `before` and `after` outside.
 */
const TextField = ({
    ref,
    label,
    isRequired,
    isSought,
    isPill,
    error,
    isFaulty = Boolean(error),
    footnote,
    icon,
    trailing,
    before,
    after,
    onBlur,
    ...props
}) => {
    const styles = useStyles();
    const { textScale } = useTheme();
    const box = useRef(null);
    const [isFocused, setIsFocused] = useState(false);

    useImperativeHandle(ref, () => ({ focus: () => box.current.focus() }), []);

    useEffect(() => {
        if (isSought) {
            box.current.focus();
        }
    }, [isSought]);

    return (
        <Field
            label={!isPill && label}
            isRequired={isRequired}
            isActive={isFocused}
            isSought={isSought}
            error={error}
            footnote={footnote}
        >
            <View style={styles.line}>
                {before}
                <View
                    style={[
                        styles.frame,
                        isPill && styles.pill,
                        trailing && styles.withTrailing,
                        isFocused && styles.focused,
                        isFaulty && styles.faulty,
                    ]}
                >
                    {icon && <Icon name={icon} />}
                    <TextBox
                        ref={box}
                        label={label}
                        placeholder={isPill ? label : undefined}
                        onFocus={() => setIsFocused(true)}
                        onBlur={() => {
                            setIsFocused(false);
                            onBlur?.();
                        }}
                        style={
                            props.multiline && [
                                styles.multiline,
                                { minHeight: multilineHeight(textScale) },
                            ]
                        }
                        {...props}
                    />
                    {trailing}
                </View>
                {after}
            </View>
        </Field>
    );
};

const useStyles = themedStyles(colours => ({
    line: { ...row, gap: space.smd },
    frame: {
        ...row,
        flex: 1,
        gap: space.sm,
        paddingHorizontal: space.smd,
        borderWidth: 1,
        borderRadius: corner.field,
        borderColor: colours.outline,
        backgroundColor: colours.card,
    },
    pill: {
        minHeight: 56,
        paddingHorizontal: space.md,
        borderRadius: corner.pill,
    },
    withTrailing: { paddingRight: space.xs },
    focused: {
        borderColor: colours.primary,
        boxShadow: `0 0 0 1px ${colours.primary}`,
    },
    faulty: {
        borderColor: colours.danger,
        boxShadow: `0 0 0 1px ${colours.danger}`,
    },
    multiline: {
        paddingVertical: space.sm,
        textAlignVertical: "top",
    },
}));

export default TextField;
