import { remember } from "./remember.js";
import { createSubstringIndex } from "./substringIndex.js";
import { bareCode, convertAll, fold, hasDigit, SEPARATOR } from "./text.js";

// Tell apart codes that are equal but for case or punctuation, the strictest first.
const SPELLINGS = [
    code => code,
    fold,
    code =>
        fold(code)
            .match(/\d+|\p{L}+/gu)
            ?.join(" "),
    () => "",
];

const bareCodesOf = codes => {
    const bareCodes = convertAll(codes, text => bareCode(fold(text)));
    codes.forEach((code, row) => {
        // The sign in `30*60-A` may be typed as an x, or left out like other punctuation.
        if (code.includes("*") || code.includes("×")) {
            bareCodes[row] +=
                SEPARATOR + bareCode(fold(code).replace(/[*×]/g, ""));
        }
    });
    return bareCodes;
};

export const createCodeIndex = products => {
    const codes = products.map(product => product.code ?? "");
    const bareCodes = bareCodesOf(codes);
    const lengths = new Uint8Array(bareCodes.map(code => code.length));
    const { findAnywhere, findAtStart } = createSubstringIndex(bareCodes);

    // Most codes hold any one letter somewhere, so a letter that starts codes finds only those.
    const find = remember(part => {
        const atStart =
            part.length === 1 && !hasDigit(part) ? findAtStart(part) : null;
        return atStart?.isFound ? atStart : findAnywhere(part);
    });

    const startsOneOfLength = (start, length) =>
        find(start).start.some(row => lengths[row] === length);

    /** Splits rows whose bare code is the typed one into groups, the most alike first. */
    const groupByLikeness = (rows, typed) =>
        rows.length < 2
            ? [rows]
            : SPELLINGS.map(spell =>
                  rows.filter(row => spell(codes[row]) === spell(typed)),
              );

    return { find, startsOneOfLength, groupByLikeness };
};
