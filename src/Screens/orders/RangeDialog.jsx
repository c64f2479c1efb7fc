import { useState } from "react";

import { startOfDay } from "../../../rules/periods";
import Dialog from "../../Components/Dialog";
import Field from "../../Components/Field";
import Selector from "../../Components/Selector";
import { useServices } from "../../Components/services";
import { useTheme } from "../../Components/theme";
import { useWords } from "../../Components/words";

// The other end gives way, so the range can never end before it starts.
const withEnd = (days, end, day) => {
    const range = { ...days, [end]: day };
    return range.from <= range.to ? range : { from: day, to: day };
};

const RangeDialog = ({ initialDays, onApply, onClose }) => {
    const { t, date } = useWords();
    const { isDark } = useTheme();
    const { DatePicker } = useServices().device;
    const [days, setDays] = useState(initialDays);
    const [openEnd, setOpenEnd] = useState(null);

    const pick = day => {
        setDays(withEnd(days, openEnd, day));
        setOpenEnd(null);
    };

    return (
        <>
            <Dialog
                title={t("range.title")}
                action={{
                    title: t("range.apply"),
                    onPress: () => onApply(days),
                }}
                onClose={onClose}
            >
                {["from", "to"].map(end => (
                    <Field key={end} label={t(`range.${end}`)}>
                        <Selector
                            isChosen
                            icon="calendar-outline"
                            label={t(`range.${end}`)}
                            title={date(startOfDay(days[end]))}
                            onPress={() => setOpenEnd(end)}
                        />
                    </Field>
                ))}
            </Dialog>
            {openEnd && (
                <DatePicker
                    day={days[openEnd]}
                    dark={isDark}
                    doneLabel={t("common.done")}
                    cancelLabel={t("common.close")}
                    onPick={pick}
                    onDismiss={() => setOpenEnd(null)}
                />
            )}
        </>
    );
};

export default RangeDialog;
