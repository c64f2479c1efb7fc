import { ROLES } from "../../rules/access.js";
import {
    PAYMENT_TYPES,
    SENT_STATUSES,
    TRANSPORT_TYPES,
} from "../../rules/orderTerms.js";
import { PERIODS } from "../../rules/periods.js";
import { MODES, THEMES } from "../../src/Config/colours.js";
import { STATUS_LOOKS } from "../../src/Config/statuses.js";
import bn from "../../src/Locales/bn.js";
import en from "../../src/Locales/en.js";
import { STEPS } from "../../src/Screens/wizard/steps.js";
import { distinctTexts, stringsIn } from "./support/source.js";

const entriesOf = (words, prefix = "") =>
    Object.entries(words).flatMap(([key, value]) =>
        typeof value === "string"
            ? [[prefix + key, value]]
            : entriesOf(value, `${prefix}${key}.`),
    );

const [english, bangla] = [en, bn].map(words => new Map(entriesOf(words)));
const keys = [...english.keys()];

// A key may exist only as a list, or in its forms for a count or a context.
const lacksWords = wanted =>
    !keys.some(key => new RegExp(`^${wanted}($|[._])`).test(key));

test("both languages hold the same keys, and none is blank", () => {
    expect([...bangla.keys()].sort()).toEqual([...keys].sort());
    expect([...english, ...bangla].filter(([, text]) => !text.trim())).toEqual(
        [],
    );
});

test("both languages fill in the same placeholders, in the same formats", () => {
    // A singular may say "an order" in place of its count.
    const placeholdersIn = (key, text) =>
        (text.match(/{{.*?}}/g) ?? [])
            .filter(
                found => !(key.endsWith("_one") && found.startsWith("{{count")),
            )
            .sort();
    const placeholdersOf = texts =>
        Object.fromEntries(
            [...texts].map(([key, text]) => [key, placeholdersIn(key, text)]),
        );
    expect(placeholdersOf(bangla)).toEqual(placeholdersOf(english));
});

// Hermes has no plural rules, so there 0 is plural, and elsewhere it is singular in Bangla.
test("a counted text has both its forms, and in Bangla they are the same", () => {
    const counted = keys.filter(key => /_(one|other)$/.test(key));
    const formsOf = form =>
        counted.map(key => bangla.get(key.replace(/[a-z]+$/, form)));
    expect(counted).not.toEqual([]);
    expect(formsOf("one")).toEqual(formsOf("other"));
});

test("every key that the app names has words", () => {
    const named = distinctTexts(stringsIn("src")).filter(
        text => /^\w+\.\w+$/.test(text) && text.split(".")[0] in en,
    );
    expect(named).toContain("common.back");
    expect(named.filter(lacksWords)).toEqual([]);
});

test("every choice and status has words", () => {
    const named = Object.entries({
        roles: ROLES,
        paymentTypes: PAYMENT_TYPES,
        references: PAYMENT_TYPES,
        transport: TRANSPORT_TYPES,
        statuses: Object.keys(STATUS_LOOKS),
        events: SENT_STATUSES,
        periods: PERIODS,
        sections: STEPS,
        modes: MODES,
        themes: THEMES,
    }).flatMap(([group, values]) => values.map(value => `${group}.${value}`));
    expect(named.filter(lacksWords)).toEqual([]);
});

// No screen lets a user cause these, so the general wording is enough.
const OTHER_CLIENTS_FAULTS = [
    "notAChoice",
    "duplicate",
    "dealerLineRemoved",
    "notADay",
    "endsBeforeStart",
];

const isFaultCode = ({ names }) =>
    ["code", "faultIf(1)", "createRepeatCheck(0)"].includes(names[0]) &&
    !names.includes("refuseFaults");

test("every fault that the rules can give a user has words", () => {
    const codes = distinctTexts(stringsIn("rules").filter(isFaultCode)).filter(
        code => !OTHER_CLIENTS_FAULTS.includes(code),
    );
    expect(codes).toEqual(
        expect.arrayContaining([
            "aboveStock",
            "badGrouping",
            "duplicateReference",
            "tooMany",
        ]),
    );
    expect(codes.filter(code => lacksWords(`faults.${code}`))).toEqual([]);
});
