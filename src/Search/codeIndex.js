import { createSubstringIndex } from "./substringIndex.js";
import { bareCode, convertAll, fold, SEPARATOR, wordsOf } from "./text.js";

// Tell apart codes that are equal but for case or punctuation, the strictest first.
const SPELLINGS = [
    code => code,
    fold,
    code => wordsOf(fold(code)).join(" "),
    () => "",
];

export const createCodeIndex = products => {
    const codes = products.map(product => product.code ?? "");
    const bareCodes = convertAll(codes, text => bareCode(fold(text)));
    codes.forEach((code, row) => {
        // The sign in `30*60-A` may be typed as an x, or left out like other punctuation.
        if (code.includes("*") || code.includes("×")) {
            bareCodes[row] +=
                SEPARATOR + bareCode(fold(code).replace(/[*×]/g, ""));
        }
    });

    /** Splits rows whose bare code is the typed one into groups, the most alike first. */
    const groupByLikeness = (rows, typed) =>
        rows.length < 2
            ? [rows]
            : SPELLINGS.map(spell =>
                  rows.filter(row => spell(codes[row]) === spell(typed)),
              );

    return { ...createSubstringIndex(bareCodes), groupByLikeness };
};
