import { startOfDay } from "../../rules/periods";

/** What both platforms' pickers need to show days as they are in Dhaka. */
export const calendarOptions = day => ({
    mode: "date",
    timeZoneName: "Asia/Dhaka",
    value: new Date(startOfDay(day)),
});
