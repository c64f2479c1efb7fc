// Each check gives `{ code, ...details }`, or null when the value is right.
import { LIMITS } from "./limits.js";
import { isWholePaisa } from "./money.js";

/** Turns `{ field: fault or null }` into a list of `{ path, code }` faults. */
export const listFaults = (faultByField, prefix = "", extra = null) => {
    const faults = [];
    for (const field in faultByField) {
        if (faultByField[field]) {
            faults.push({
                path: prefix + field,
                ...faultByField[field],
                ...extra,
            });
        }
    }
    return faults;
};

export const faultIf = (isWrong, code, details) =>
    isWrong ? { code, ...details } : null;

export const checkPresent = text => faultIf(!text?.trim(), "required");

// The second count is in characters, where an emoji is one and not two.
export const checkLength = (text, max = LIMITS.textLength) =>
    faultIf(text?.length > max && [...text].length > max, "tooLong", { max });

export const checkChoice = (value, choices) =>
    checkPresent(value) ?? faultIf(!choices.includes(value), "notAChoice");

const checkRange = (value, max, mayBeZero) =>
    faultIf(!Number.isFinite(value), "notANumber") ??
    faultIf(value < 0, "negative") ??
    faultIf(value === 0 && !mayBeZero, "notPositive") ??
    faultIf(value > max, "tooLarge", { max });

export const checkAmount = (amount, { mayBeZero = false } = {}) =>
    checkRange(amount, LIMITS.amount, mayBeZero) ??
    faultIf(!isWholePaisa(amount), "tooManyDecimals");

export const checkQuantity = (quantity, { mayBeZero = false } = {}) =>
    checkRange(quantity, LIMITS.quantity, mayBeZero) ??
    faultIf(!Number.isInteger(quantity), "notWhole");

/** Gives a check that faults every key it has been shown before. */
export const createRepeatCheck = (code = "duplicate") => {
    const seen = new Set();
    return key => {
        const fault = faultIf(seen.has(key), code);
        seen.add(key);
        return fault;
    };
};
