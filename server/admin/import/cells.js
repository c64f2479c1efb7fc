// Each reader takes a cell that is not blank, and gives `{ value }` or a
// `{ problem }`, worded to follow the cell's text in a message.
import { checkLength } from "../../../rules/fieldFaults.js";
import { LIMITS } from "../../../rules/limits.js";
import {
    parseAmount,
    parseQuantity,
    toLatinDigits,
} from "../../../rules/typedNumbers.js";
import { fold } from "../spelling.js";

export const RETYPE_AS_TEXT = "Format the column as Text and enter it again";

const DAMAGED_TEXT = [
    [
        /\?\?|\ufffd|à[¦§]/,
        "lost its letters when it was saved. Save the original as CSV UTF-8",
    ],
    [/^#(N\/A|NAME\?|[A-Z/0]+!)$/, "is a spreadsheet error"],
    [/\p{Cc}/u, "holds a control character"],
    [/^[^\p{L}\p{N}]*$/u, "has no letter or digit"],
];

const MONTH = "(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)";

const SCIENTIFIC = [
    /^\d([.,]\d+E[+-]?|E\+)\d+$/i,
    `is in scientific notation, in which a spreadsheet drops digits. ${RETYPE_AS_TEXT}`,
];

const DAMAGED_CODES = [
    SCIENTIFIC,
    [
        /^\d+\.00?$/,
        `looks like a code that the spreadsheet took for a number. ${RETYPE_AS_TEXT}`,
    ],
    [
        // Excel saves DEC-01 as 01-Dec, and MAR-60 as Mar-60.
        new RegExp(`^(\\d\\d?-${MONTH}|${MONTH}-\\d\\d)$`),
        `looks like a code that the spreadsheet took for a date. ${RETYPE_AS_TEXT}, in capitals`,
    ],
];

const findDamage = (signs, text) => {
    const sign = signs.find(([pattern]) => pattern.test(text));
    return sign && { problem: sign[1] };
};

export const readText = text =>
    checkLength(text)
        ? { problem: `is longer than ${LIMITS.textLength} characters` }
        : (findDamage(DAMAGED_TEXT, text) ?? { value: text });

// Exports write ="0017" or '0017 to tell Excel that it is text.
const MARKED_AS_TEXT = /^="(.*)"$|^'/;

export const readCode = text => {
    const code = toLatinDigits(text)
        .replace(/\p{Cf}/gu, "")
        .trim();
    return (
        findDamage(DAMAGED_CODES, code) ??
        readText(code.replace(MARKED_AS_TEXT, "$1"))
    );
};

export const readAccountNumber = text => {
    const code = readCode(text);
    return code.problem || /^(?=.*\d)[^,]*$/.test(code.value)
        ? code
        : {
              problem:
                  "is not an account number, which has digits and no comma",
          };
};

/** None starts with two zeros, so a spreadsheet drops one at most. */
export const readRoutingNumber = text => {
    const code = readCode(text.replace(/\.00?$/, ""));
    if (code.problem) {
        return code;
    }
    const digits = code.value.replace(/[- ]/g, "");
    return /^([1-9]|\d\d)\d{7}$/.test(digits)
        ? { value: digits.padStart(9, "0") }
        : { problem: "is not a routing number, which is 9 digits" };
};

const describeNumberFault = ({ code, max }) =>
    ({
        negative: "is negative",
        badGrouping:
            "is ambiguous: a comma may only group digits, as in 1,25,000, and decimals follow a point",
        tooManyDecimals: "has more than two decimals",
        notWhole: "is not a whole number",
        tooLarge: `is above the limit of ${max}`,
    })[code] ?? "is not a plain number, such as 1250 or 1,250";

const numberReader = parse => text => {
    const { value, fault } = parse(text);
    if (!fault) {
        return { value };
    }
    return (
        findDamage([SCIENTIFIC], text) ?? {
            problem: describeNumberFault(fault),
        }
    );
};

export const readAmount = numberReader(parseAmount);

export const readCount = numberReader(parseQuantity);

const ANSWERS = new Map([
    ...["yes", "y", "true", "t", "1", "হ্যাঁ"].map(word => [word, true]),
    ...["no", "n", "false", "f", "0", "না"].map(word => [word, false]),
]);

export const readYesOrNo = text => {
    const value = ANSWERS.get(fold(text));
    return value === undefined ? { problem: "is not yes or no" } : { value };
};
