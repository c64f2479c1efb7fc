import { LIMITS } from "./limits.js";

const BANGLA_ZERO = 0x09e6;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const CURRENCY = "(?:৳|taka|tk\\.?|bdt|টাকা)";
const CURRENCY_BEFORE = new RegExp(`^${CURRENCY}\\s*`, "i");
const CURRENCY_AFTER = new RegExp(`(?: ?(?:${CURRENCY}|/[-=])){1,2}$`, "i");
const LAKH_GROUPS = /^[1-9]\d?(,\d\d)*,\d{3}$/;
const WESTERN_GROUPS = /^[1-9]\d{0,2}(,\d{3})+$/;

export const toLatinDigits = text =>
    text.replace(/[০-৯]/g, digit => digit.charCodeAt(0) - BANGLA_ZERO);

export const toBanglaDigits = text =>
    text.replace(/\d/g, digit => String.fromCharCode(BANGLA_ZERO + +digit));

const tidy = text =>
    toLatinDigits(text).replace(INVISIBLE, "").replace(/\s+/g, " ").trim();

const failure = (code, details) => ({ fault: { code, ...details } });

const parseNumber = (text, max, checkDecimals) => {
    if (text === "") {
        return failure("required");
    }
    if (/^[-−–]/.test(text)) {
        return failure("negative");
    }
    const parts = /^([\d, ]*)(?:\.(\d*))?$/.exec(text);
    if (!parts || !/\d/.test(text)) {
        return failure("notANumber");
    }
    const whole = parts[1].replace(/, ?| /g, ",");
    const decimals = parts[2] ?? "";
    const isGrouped = whole.includes(",");
    if (isGrouped && !LAKH_GROUPS.test(whole) && !WESTERN_GROUPS.test(whole)) {
        return failure("badGrouping");
    }
    const value = Number(`0${whole.replace(/,/g, "")}.${decimals}`);
    return (
        checkDecimals(decimals) ??
        (value > max ? failure("tooLarge", { max }) : { value })
    );
};

/** Reads taka as people type it. Gives `{ value }` or `{ fault: { code } }`. */
export const parseAmount = text =>
    parseNumber(
        tidy(text).replace(CURRENCY_BEFORE, "").replace(CURRENCY_AFTER, ""),
        LIMITS.amount,
        decimals => (decimals.length > 2 ? failure("tooManyDecimals") : null),
    );

/** Reads a whole count, 0 included. `1.000` is refused: it may mean 1,000. */
export const parseQuantity = text =>
    parseNumber(tidy(text), LIMITS.quantity, decimals =>
        /^0{0,2}$/.test(decimals) ? null : failure("notWhole"),
    );
