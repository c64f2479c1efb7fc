import assert from "node:assert/strict";
import { test } from "node:test";
import { parseAmount, parseQuantity } from "../../rules/typedNumbers.js";
import { formatFigure, formatTaka } from "../../src/Config/formats.js";
import { createTranslator } from "../../src/Locales/index.js";
import { createWords } from "../../src/Locales/words.js";
import {
    anyPaisa,
    forAll,
    takaOf,
    upToDigits,
    writerFor,
} from "./support/numbers.js";

const [english, bangla] = ["en", "bn"].map(language =>
    createWords(createTranslator(language).t, language),
);
const inBoth = say => [say(english), say(bangla)];

for (const [words, locale] of [
    [english, "en-IN"],
    [bangla, "bn-BD"],
]) {
    const { language } = words;

    test(`${language}: figures have the lakh grouping and the digits of ${locale}`, () => {
        const write = writerFor(locale);
        forAll(anyPaisa, paisa => {
            assert.equal(formatFigure(takaOf(paisa), language), write(paisa));
            assert.equal(
                formatTaka(takaOf(paisa), language),
                `৳${write(paisa)}`,
            );
        });
    });

    test(`${language}: a number typed as it is shown is the same number`, () => {
        forAll(anyPaisa.map(takaOf), value =>
            [words.taka, words.figure, words.digits].forEach(show =>
                assert.deepEqual(parseAmount(show(value)), { value }),
            ),
        );
        forAll(upToDigits(6).map(Number), value =>
            assert.deepEqual(parseQuantity(words.figure(value)), { value }),
        );
    });
}

test("an amount has two decimals, or none when whole", () => {
    assert.deepEqual(
        inBoth(({ taka }) => taka(123456.5)),
        ["৳1,23,456.50", "৳১,২৩,৪৫৬.৫০"],
    );
    assert.deepEqual(
        inBoth(({ taka }) => taka(950)),
        ["৳950", "৳৯৫০"],
    );
});

test("a known unit is translated, and any other is shown as stored", () => {
    assert.deepEqual(
        inBoth(({ quantity }) => quantity(1200, "Box")),
        ["1,200 box", "১,২০০ বক্স"],
    );
    assert.deepEqual(
        inBoth(({ quantity }) => quantity(2, "Sq.m")),
        ["2 Sq.m", "২ Sq.m"],
    );
});

test("a name follows the language, and a blank Bangla one falls back to English", () => {
    const namesOf = nameBn =>
        inBoth(({ nameOf }) => nameOf({ nameEn: "Basin", nameBn }));
    assert.deepEqual(namesOf("বেসিন"), ["Basin", "বেসিন"]);
    for (const blank of ["", " ", null]) {
        assert.deepEqual(namesOf(blank), ["Basin", "Basin"]);
    }
});

test("a time is Dhaka's, and Bangla names the part of the day", () => {
    const TIMES = [
        ["2026-12-31T18:05Z", "12:05 am", "রাত ১২:০৫"],
        ["2026-12-31T23:00Z", "5:00 am", "সকাল ৫:০০"],
        ["2027-01-01T05:59Z", "11:59 am", "সকাল ১১:৫৯"],
        ["2027-01-01T06:00Z", "12:00 pm", "দুপুর ১২:০০"],
        ["2027-01-01T09:00Z", "3:00 pm", "বিকেল ৩:০০"],
        ["2027-01-01T12:00Z", "6:00 pm", "সন্ধ্যা ৬:০০"],
        ["2027-01-01T17:59Z", "11:59 pm", "রাত ১১:৫৯"],
    ];
    for (const [instant, inEnglish, inBangla] of TIMES) {
        assert.deepEqual(
            inBoth(({ dateTime }) => dateTime(instant)),
            [
                `1 Jan 2027, ${inEnglish}`,
                `১ ${bangla.t("dates.months.0")} ২০২৭, ${inBangla}`,
            ],
        );
    }
});

test("a fault is worded for its field, with its figures", () => {
    const textOf = (path, code, details) =>
        english.faultText({ path, code, ...details });
    assert.equal(
        textOf("allocations", "unbalanced", { paid: 950, allocated: 900 }),
        "Paid 950 / Allocated 900",
    );
    assert.match(
        textOf("lines.0.unitPrice", "priceChanged", {
            was: 500,
            now: 100000.5,
        }),
        /৳500 .*৳1,00,000\.50/,
    );
    assert.match(
        textOf("lines.0.requestedQty", "aboveStock", { available: 3 }),
        /\b3 left/,
    );
    assert.equal(
        textOf("lines.0.requestedQty", "aboveStock", { available: 0 }),
        "Out of stock",
    );
    assert.equal(textOf("payments.2.bankId", "required"), "Choose the bank");
});

test("a code from a newer server gets the general wording", () => {
    assert.equal(
        english.faultText({ path: "lines", code: "new" }),
        english.t("faults.other"),
    );
    assert.equal(english.errorText({ code: "new" }), english.t("errors.other"));
});
