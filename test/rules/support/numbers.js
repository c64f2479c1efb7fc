// Amounts here are BigInt paisa, so that no expected value passes through a float.
import fc from "fast-check";

export const MOST_PAISA = 999_999_999_999n;

/** Takes the arguments of `fc.property`, and tries the same cases on every run. */
export const forAll = (...args) =>
    fc.assert(fc.property(...args), { seed: 1, numRuns: 500 });

/** Each length of number is as likely as any other. */
export const upToDigits = most =>
    fc
        .integer({ min: 1, max: most })
        .chain(digits => fc.bigInt(0n, 10n ** BigInt(digits) - 1n));

export const anyPaisa = upToDigits(String(MOST_PAISA).length);

/** 1250n gives "12.50". */
export const decimalOf = paisa =>
    paisa < 0n
        ? `-${decimalOf(-paisa)}`
        : `${paisa / 100n}.${String(paisa % 100n).padStart(2, "0")}`;

export const takaOf = paisa => Number(decimalOf(paisa));

/** Writes paisa as the Unicode locale data does, which the app does not use. */
export const writerFor = (locale, options) => {
    const { format } = new Intl.NumberFormat(locale, {
        minimumFractionDigits: 2,
        trailingZeroDisplay: "stripIfInteger",
        ...options,
    });
    return paisa => format(decimalOf(paisa));
};
