import { startOfDay } from "../../rules/periods";

const toDate = day => (day ? new Date(startOfDay(day)) : undefined);

/** What both platforms' pickers need to show days as they are in Dhaka. */
export const calendarOptions = ({ day, minDay, maxDay }) => ({
    mode: "date",
    timeZoneName: "Asia/Dhaka",
    value: toDate(day),
    minimumDate: toDate(minDay),
    maximumDate: toDate(maxDay),
});
