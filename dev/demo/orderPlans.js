// Who orders when, and what becomes of each order.
import { boundsOf } from "../../rules/periods.js";

const HOUR = 60 * 60 * 1000;
const DAY = 24 * HOUR;
const ORDERS_A_DAY = 0.13;
const DAYS_TO_DECIDE = 4;

const startOf = (period, now) => boundsOf({ period }, now).start;

const inShopHours = (dayStart, random) =>
    dayStart + random.int(9 * HOUR, 18 * HOUR);

/** Whatever the seed, these give each acceptance check an order to work on. */
const plansForChecks = ([first, second, ...others], now, random) => {
    const today = startOf("today", now);
    const earlierToday = share => today + Math.floor((now - today) * share);
    const before = (period, days) =>
        inShopHours(startOf(period, now) - days * DAY, random);

    return [
        { time: before("month", 12), status: "approved", hasSlip: true },
        { time: before("week", 5), status: "cancelled" },
        { time: before("week", 3), status: "approved", lineCount: 0 },
        { time: before("today", 1), lineCount: 1, hasAddedLine: true },
        {
            time: earlierToday(0.7),
            status: "approved",
            hasCut: true,
            hasSlip: true,
        },
        { time: earlierToday(0.75), dealer: others[0], lineCount: 8 },
        { time: earlierToday(0.8), dealer: second },
        { time: earlierToday(0.85), dealer: others.at(-1) },
        { time: earlierToday(0.9), hasSlip: true },
    ].map(plan => ({
        dealer: first,
        status: "pending",
        lineCount: 3,
        ...plan,
    }));
};

const plansForYear = (dealer, now, random) =>
    Array.from({ length: 365 }, (_, at) => at + 1)
        .filter(() => random.chance(ORDERS_A_DAY))
        .map(daysAgo => {
            const decision = random.chance(0.12) ? "cancelled" : "approved";
            const status = daysAgo > DAYS_TO_DECIDE ? decision : "pending";
            const lineCount = random.chance(0.06) ? 0 : random.int(1, 8);
            return {
                dealer,
                time: inShopHours(
                    startOf("today", now) - daysAgo * DAY,
                    random,
                ),
                status,
                lineCount,
                hasSlip: lineCount > 1 && random.chance(0.15),
                hasCut: status === "approved" && random.chance(0.25),
                hasAddedLine: status === "approved" && random.chance(0.08),
            };
        });

/** Oldest first. Times are milliseconds, and none is after `now`. */
export const planOrders = (dealers, now, random) =>
    [
        ...plansForChecks(dealers, now, random),
        ...dealers.flatMap(dealer => plansForYear(dealer, now, random)),
    ]
        .sort((one, other) => one.time - other.time)
        .map(plan => ({
            ...plan,
            reviewTime: Math.min(
                now,
                plan.time + random.int(HOUR / 4, 3 * HOUR),
            ),
        }));
