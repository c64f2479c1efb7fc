import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { checkAmount, checkQuantity } from "../../rules/fieldFaults.js";
import { parseAmount, parseQuantity } from "../../rules/typedNumbers.js";
import {
    anyPaisa,
    decimalOf,
    forAll,
    MOST_PAISA,
    takaOf,
    upToDigits,
    writerFor,
} from "./support/numbers.js";

const BANGLA_DIGITS = "০১২৩৪৫৬৭৮৯";

const writers = fc.constantFrom(
    writerFor("en-IN"),
    writerFor("en-US"),
    writerFor("en-US", { useGrouping: false }),
);

/** A way to type paisa: any grouping, and each digit in either script. */
const typists = fc
    .tuple(writers, fc.array(fc.boolean(), { minLength: 20, maxLength: 20 }))
    .map(
        ([write, isBangla]) =>
            paisa =>
                write(paisa).replace(/\d/g, (digit, at) =>
                    isBangla[at] ? BANGLA_DIGITS[digit] : digit,
                ),
    );

const keystrokes = fc.string({
    unit: fc.constantFrom(..."0011259০১৫,.. -e৳/x"),
    maxLength: 8,
});

const assertFaults = (parse, textsByCode) => {
    for (const [code, texts] of Object.entries(textsByCode)) {
        for (const text of texts) {
            assert.deepEqual(parse(text), { fault: { code } }, `"${text}"`);
        }
    }
};

test("an amount is read in any script and grouping, with any currency mark", () => {
    const before = fc.constantFrom("", " ", "৳", "৳ ", "Tk", "tk. ", "BDT ");
    const after = fc.constantFrom("", " ", "/-", "/=", "৳", " টাকা", " Taka/-");
    forAll(anyPaisa, typists, before, after, (paisa, type, start, end) =>
        assert.deepEqual(parseAmount(start + type(paisa) + end), {
            value: takaOf(paisa),
        }),
    );
});

test("a quantity is read in any script and grouping", () => {
    forAll(upToDigits(6), typists, (count, type) =>
        assert.deepEqual(parseQuantity(type(count * 100n)), {
            value: Number(count),
        }),
    );
});

test("half-typed and pasted amounts are read", () => {
    const valueByText = {
        "12.": 12,
        ".5": 0.5,
        "007": 7,
        "1 25 000": 125000,
        "1, 25, 000": 125000,
        "\u200e1\u00a0250\u200b\n": 1250,
    };
    for (const [text, value] of Object.entries(valueByText)) {
        assert.deepEqual(parseAmount(text), { value }, `"${text}"`);
    }
});

test("an amount that could be misread is refused with the reason", () => {
    assertFaults(parseAmount, {
        required: ["", "  ", "৳"],
        badGrouping: [
            "12,50",
            "1,2345",
            ",500",
            "500,",
            "0,500",
            "1,,000",
            "12 50",
            "123,45,678",
        ],
        notANumber: [
            "1e3",
            "0x10",
            "Infinity",
            ".",
            ",",
            "1.2.3",
            "1.250,50",
            "5+5",
            "50-",
        ],
        negative: ["-5", "−5", "৳-5", "-0"],
        tooManyDecimals: ["1.005", "1.000", "১.২৩৪"],
    });
});

test("a quantity that could be misread is refused with the reason", () => {
    assertFaults(parseQuantity, {
        required: [""],
        badGrouping: ["1,5"],
        notANumber: ["1e3", "৳5", "5 box"],
        negative: ["-1"],
        notWhole: ["1.5", "0.01", "1.000"],
    });
    assert.deepEqual(parseQuantity("12.00"), { value: 12 });
});

test("a third decimal is never rounded away", () => {
    forAll(anyPaisa, fc.nat(9), (paisa, digit) =>
        assertFaults(parseAmount, {
            tooManyDecimals: [decimalOf(paisa) + digit],
        }),
    );
});

test("a number is read up to its limit, and past it the fault names the limit", () => {
    assert.deepEqual(parseAmount("9,99,99,99,999.99"), {
        value: 9_999_999_999.99,
    });
    forAll(upToDigits(400), excess =>
        assert.deepEqual(parseAmount(decimalOf(MOST_PAISA + 1n + excess)), {
            fault: { code: "tooLarge", max: 9_999_999_999.99 },
        }),
    );
    assert.deepEqual(parseQuantity("10,00,000"), { value: 1_000_000 });
    assert.deepEqual(parseQuantity("10,00,001"), {
        fault: { code: "tooLarge", max: 1_000_000 },
    });
});

for (const [kind, parse, check] of [
    ["amount", parseAmount, checkAmount],
    ["quantity", parseQuantity, checkQuantity],
]) {
    test(`any keystrokes give a fault, or a sound ${kind} with every digit in its place`, () => {
        forAll(keystrokes, text => {
            const { value, fault } = parse(text);
            if (fault) {
                assert.equal(value, undefined);
                return;
            }
            const figures = text
                .replace(/[০-৯]/g, digit => BANGLA_DIGITS.indexOf(digit))
                .replace(/\/-|[৳, ]/g, "");
            assert.equal(value, Number(figures));
            assert.equal(check(value, { mayBeZero: true }), null);
        });
    });
}
