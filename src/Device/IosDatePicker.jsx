import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Modal, Pressable, StyleSheet, Text, View } from "react-native";
import { dayOf } from "../../rules/periods";
import { calendarOptions } from "./calendarOptions";

// The frame takes iOS's colours and type, to match the calendar inside it.
const LIGHT = { card: "#FFFFFF", tint: "#0066CC" };
const DARK = { card: "#1C1C1E", tint: "#409CFF" };
const BACKDROP = "rgba(0, 0, 0, 0.5)";

const Action = ({ label, color, onPress }) => (
    <Pressable
        accessibilityRole="button"
        onPress={onPress}
        style={({ pressed }) => [styles.action, pressed && styles.pressed]}
    >
        <Text style={[styles.label, { color }]}>{label}</Text>
    </Pressable>
);

const IosDatePicker = ({
    day,
    dark,
    doneLabel,
    cancelLabel,
    onPick,
    onDismiss,
}) => {
    // Turning the month wheel changes the value too, so only Done picks it.
    const [chosenDay, setChosenDay] = useState(day);
    const { card, tint } = dark ? DARK : LIGHT;

    return (
        <Modal transparent animationType="fade" onRequestClose={onDismiss}>
            <View style={styles.backdrop} onAccessibilityEscape={onDismiss}>
                <View style={[styles.card, { backgroundColor: card }]}>
                    <DateTimePicker
                        {...calendarOptions(chosenDay)}
                        display="inline"
                        themeVariant={dark ? "dark" : "light"}
                        accentColor={tint}
                        onValueChange={(_event, date) =>
                            setChosenDay(dayOf(date))
                        }
                    />
                    <View style={styles.actions}>
                        <Action
                            label={cancelLabel}
                            color={tint}
                            onPress={onDismiss}
                        />
                        <Action
                            label={doneLabel}
                            color={tint}
                            onPress={() => onPick(chosenDay)}
                        />
                    </View>
                </View>
            </View>
        </Modal>
    );
};

export default IosDatePicker;

const styles = StyleSheet.create({
    backdrop: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: BACKDROP,
    },
    card: { borderRadius: 16, padding: 8 },
    actions: { flexDirection: "row", justifyContent: "space-between" },
    action: { minHeight: 48, justifyContent: "center", paddingHorizontal: 16 },
    pressed: { opacity: 0.5 },
    label: { fontSize: 17 },
});
