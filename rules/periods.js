// A day is "YYYY-MM-DD" in Asia/Dhaka, which is UTC+6 all year.
import { checkPresent, faultIf, listFaults } from "./fieldFaults.js";

const HOUR = 60 * 60 * 1000;
const DAY = 24 * HOUR;
const DHAKA_OFFSET = 6 * HOUR;
const WEEK_STARTS_ON = 0; // Sunday

export const PERIODS = ["today", "week", "month", "year", "custom"];

/** A Date whose UTC fields read as the clock in Dhaka. */
export const dhakaClock = instant =>
    new Date(new Date(instant).getTime() + DHAKA_OFFSET);

export const dayOf = instant => dhakaClock(instant).toISOString().slice(0, 10);

export const startOfDay = day => Date.parse(`${day}T00:00:00Z`) - DHAKA_OFFSET;

const checkDay = day => {
    const start = /^[1-9]\d{3}-\d\d-\d\d$/.test(day) ? startOfDay(day) : NaN;
    const isDay = !Number.isNaN(start) && dayOf(start) === day;
    return checkPresent(day) ?? faultIf(!isDay, "notADay");
};

export const findPeriodFaults = ({ period, from, to }) =>
    period === "custom"
        ? listFaults({
              from: checkDay(from),
              to:
                  checkDay(to) ??
                  faultIf(!checkDay(from) && to < from, "endsBeforeStart"),
          })
        : [];

/** The first and last day of a period, as `{ from, to }`. */
export const daysOf = ({ period, from, to }, now) => {
    if (period === "custom") {
        return { from, to };
    }
    const clock = dhakaClock(now);
    const month = clock.getUTCMonth();
    const date = clock.getUTCDate();
    const weekStart = date - ((clock.getUTCDay() - WEEK_STARTS_ON + 7) % 7);
    const day = (monthIndex, dayOfMonth) =>
        dayOf(Date.UTC(clock.getUTCFullYear(), monthIndex, dayOfMonth));
    return {
        today: () => ({ from: day(month, date), to: day(month, date) }),
        week: () => ({
            from: day(month, weekStart),
            to: day(month, weekStart + 6),
        }),
        month: () => ({ from: day(month, 1), to: day(month + 1, 0) }),
        year: () => ({ from: day(0, 1), to: day(11, 31) }),
    }[period]();
};

/** A period in milliseconds: from `start`, up to but not including `end`. */
export const boundsOf = (filter, now) => {
    const { from, to } = daysOf(filter, now);
    return { start: startOfDay(from), end: startOfDay(to) + DAY };
};

export const dateOfOrder = order => order.submittedAt ?? order.createdAt;

/** Gives a test for `{ period, from, to, status, dealerId }`, each optional. */
export const createOrderFilter = (filter, now) => {
    const { start, end } = filter.period
        ? boundsOf(filter, now)
        : { start: -Infinity, end: Infinity };
    return order => {
        const time = Date.parse(dateOfOrder(order));
        return (
            time >= start &&
            time < end &&
            (!filter.status || order.status === filter.status) &&
            (!filter.dealerId || order.dealerId === filter.dealerId)
        );
    };
};
