import { dhakaClock } from "../../rules/periods.js";
import { formatDigits, formatFigure, formatTaka } from "../Config/formats.js";

// Bangla names the part of the day where English has am and pm.
const ENDING_HOURS = {
    smallHours: 5,
    morning: 12,
    noon: 15,
    afternoon: 18,
    evening: 20,
    night: 24,
};

const partOfDay = hour =>
    Object.keys(ENDING_HOURS).find(part => hour < ENDING_HOURS[part]);

/** All that a screen needs to put data into one language. */
export const createWords = (t, language) => {
    const months = t("dates.months", { returnObjects: true });
    const units = new Map(Object.entries(t("units", { returnObjects: true })));

    const figure = number => formatFigure(number, language);
    const unitName = unit => units.get(unit.toLowerCase()) ?? unit;

    const date = instant => {
        const clock = dhakaClock(instant);
        return t("dates.date", {
            day: clock.getUTCDate(),
            month: months[clock.getUTCMonth()],
            year: clock.getUTCFullYear(),
        });
    };

    const dateTime = instant => {
        const clock = dhakaClock(instant);
        const hour = clock.getUTCHours();
        const minute = String(clock.getUTCMinutes()).padStart(2, "0");
        return t(`dates.${partOfDay(hour)}`, {
            date: date(instant),
            time: `${hour % 12 || 12}:${minute}`,
        });
    };

    // A fault's field picks a closer wording where there is one: `required_bankId`.
    const faultText = fault =>
        fault &&
        t(
            [
                fault.available === 0
                    ? "products.outOfStock"
                    : `faults.${fault.code}`,
                "faults.other",
            ],
            {
                replace: fault,
                context: fault.path.split(".").at(-1),
            },
        );

    return {
        t,
        language,
        figure,
        unitName,
        date,
        dateTime,
        faultText,
        digits: value => formatDigits(value, language),
        taka: amount => formatTaka(amount, language),
        quantity: (count, unit) => `${figure(count)} ${unitName(unit)}`,
        price: (amount, unit) =>
            `${formatTaka(amount, language)}/${unitName(unit.replace(/^pcs$/i, "pc"))}`,
        nameOf: ({ nameEn, nameBn }) =>
            (language === "bn" && nameBn?.trim()) || nameEn,
        errorText: error => t([`errors.${error.code}`, "errors.other"]),
    };
};
