// One spelling for what can be written in several ways. Stored and typed text both pass through here.
import { toLatinDigits } from "../../rules/typedNumbers.js";

const ACCENTS_JOINERS_APOSTROPHES =
    /[\u0300-\u036f]|[\u00ad\u200b-\u200f\ufeff'`‘’ʼ]/g;
const NOT_PLAIN = /['`\u0080-\uffff]/;
const UNIT = "cm|mm|inch|in|ft|সেমি|মিমি|ইঞ্চি|ফুট";
const WHOLE_UNIT = new RegExp(`^(?:${UNIT})$`);
// A sign at the very end counts too, since the size may be half typed.
const SIZE_SIGN = new RegExp(
    `([0-9০-৯])[\\s"'’”″]*(?:(?:${UNIT})\\s*)?(?:[x×*]|by|বাই)\\s*(?=[0-9০-৯]|$)`,
    "gi",
);
const SIZE_SIGN_IN_CODE = /(\d)["\s]*[×*]\s*(?=\d|$)/g;
const WORD = /\d+(?:\.\d+)?(?:x\d+(?:\.\d+)?)*(?:x$)?|[\p{L}\p{M}]+/gu;
const PUNCTUATION = /[^\p{L}\p{M}\d\0]+/gu;

/** Joins many texts into one. No stored text has it, and nothing here removes it. */
export const SEPARATOR = "\0";

/** One call on a long text is several times quicker than a call on each short one. */
export const convertAll = (texts, convert) =>
    texts.length === 0 ? [] : convert(texts.join(SEPARATOR)).split(SEPARATOR);

/** Evens out case, accents, digits and encodings. Bangla vowel signs stay: বেসিন is not বসন. */
export const fold = text =>
    NOT_PLAIN.test(text)
        ? toLatinDigits(text.toLowerCase())
              .normalize("NFD")
              .replace(ACCENTS_JOINERS_APOSTROPHES, "")
              .normalize("NFC")
              .replace(/ৎ/g, "ত্")
        : text.toLowerCase();

/** `30 × 60`, `30*60` and `30cm X 60` all become `30x60`. */
export const joinSizes = text => text.replace(SIZE_SIGN, "$1x");

/** The runs of letters, numbers and sizes in a folded text. */
export const wordsOf = folded => folded.match(WORD) ?? [];

export const bareCode = folded =>
    folded.replace(SIZE_SIGN_IN_CODE, "$1x").replace(PUNCTUATION, "");

export const hasDigit = text => /\d/.test(text);

export const isSize = word => /\dx/.test(word);

export const isUnit = word => WHOLE_UNIT.test(word);
