import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import { Appearance } from "react-native";
import { dayOf } from "../../rules/periods";
import { calendarOptions } from "./calendarOptions";

const AndroidDatePicker = ({
    dark,
    doneLabel,
    cancelLabel,
    onPick,
    onDismiss,
    day,
}) => {
    const pick = useEffectEvent((_event, date) => onPick(dayOf(date)));
    const dismiss = useEffectEvent(() => onDismiss());

    const open = useEffectEvent(() => {
        // The dialog has no theme option: it follows the native appearance.
        Appearance.setColorScheme(dark ? "dark" : "light");
        DateTimePickerAndroid.open({
            ...calendarOptions(day),
            positiveButton: { label: doneLabel },
            negativeButton: { label: cancelLabel },
            onValueChange: pick,
            onDismiss: dismiss,
            onError: dismiss,
        });
    });

    // Once only: opening again would reset the day that the user has tapped.
    useEffect(() => {
        open();
        return () => {
            DateTimePickerAndroid.dismiss("date");
            Appearance.setColorScheme("unspecified");
        };
    }, []);

    return null;
};

export default AndroidDatePicker;
