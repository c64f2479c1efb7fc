import { toLatinDigits } from "../../rules/typedNumbers.js";

/** Only spaces change: normalising would re-encode য়, ড় and ঢ়. */
export const tidySpaces = text => text.replace(/\s{2,}|[^\S ]/g, " ").trim();

/**
 * The same for texts that differ only by case, spacing, joiners, digit script or
 * Unicode form. A space between digits counts, so "1 12" is not "11 2".
 */
export const fold = text =>
    tidySpaces(toLatinDigits(text.normalize("NFKC")).replace(/\p{Cf}/gu, ""))
        .replace(/(?<!\d) | (?!\d)/g, "")
        .toLowerCase();

/** Banks print one number as 107.120.0045529, 107-120-0045529 or 1071200045529. */
export const foldAccountNumber = text => fold(text).replace(/[-. ]/g, "");
