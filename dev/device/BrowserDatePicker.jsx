import { useState } from "react";
import { Modal } from "react-native";
import "./datePicker.css";

const WEEKDAYS = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"];

// Days are handled as UTC dates throughout, so the browser's zone plays no part.
const nameOf = (day, options) =>
    new Date(day).toLocaleDateString("en-GB", { timeZone: "UTC", ...options });

const addMonths = (month, count) => {
    const date = new Date(month);
    date.setUTCMonth(date.getUTCMonth() + count);
    return date.toISOString().slice(0, 7);
};

const daysIn = month => {
    const last = new Date(Date.parse(addMonths(month, 1)) - 1);
    return Array.from(
        { length: last.getUTCDate() },
        (_, at) => `${month}-${String(at + 1).padStart(2, "0")}`,
    );
};

const BrowserDatePicker = ({
    day: initialDay,
    dark,
    doneLabel,
    cancelLabel,
    onPick,
    onDismiss,
}) => {
    const [chosenDay, setChosenDay] = useState(initialDay);
    const [month, setMonth] = useState(initialDay.slice(0, 7));
    const days = daysIn(month);

    return (
        <Modal transparent animationType="fade" onRequestClose={onDismiss}>
            <div className="date-picker-backdrop" onClick={onDismiss} />
            <div
                tabIndex={-1}
                className={dark ? "date-picker dark" : "date-picker"}
            >
                <h2>{nameOf(chosenDay, { dateStyle: "long" })}</h2>
                <nav>
                    <b>{nameOf(month, { month: "long", year: "numeric" })}</b>
                    <button
                        aria-label="Previous month"
                        onClick={() => setMonth(addMonths(month, -1))}
                    >
                        ‹
                    </button>
                    <button
                        aria-label="Next month"
                        onClick={() => setMonth(addMonths(month, 1))}
                    >
                        ›
                    </button>
                </nav>
                <div className="days">
                    {WEEKDAYS.map(weekday => (
                        <span key={weekday}>{weekday}</span>
                    ))}
                    {days.map((day, at) => (
                        <button
                            key={day}
                            aria-label={day}
                            aria-pressed={day === chosenDay}
                            style={{
                                gridColumn: new Date(day).getUTCDay() + 1,
                            }}
                            onClick={() => setChosenDay(day)}
                        >
                            {at + 1}
                        </button>
                    ))}
                </div>
                <footer>
                    <button onClick={onDismiss}>{cancelLabel}</button>
                    <button onClick={() => onPick(chosenDay)}>
                        {doneLabel}
                    </button>
                </footer>
            </div>
        </Modal>
    );
};

export default BrowserDatePicker;
