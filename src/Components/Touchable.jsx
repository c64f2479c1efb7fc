import { Pressable, StyleSheet } from "react-native";

import { useHaptics } from "./services";

/** All that can be tapped: it shows the press, and is felt if the user wants that. */
const Touchable = ({ onPress, style, label, disabled, ...props }) => {
    const playHaptic = useHaptics();
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={disabled}
            onPress={() => {
                playHaptic("tap");
                onPress();
            }}
            style={({ pressed }) => [
                style,
                (pressed || disabled) && styles.dimmed,
            ]}
            {...props}
        />
    );
};

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });

export default Touchable;
