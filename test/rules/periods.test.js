import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
    boundsOf,
    createOrderFilter,
    dayOf,
    daysOf,
    findPeriodFaults,
} from "../../rules/periods.js";
import { inBrief, NOW } from "./support/company.js";
import { forAll } from "./support/numbers.js";
import { inEveryZone } from "./support/zones.js";

// Bangladesh last changed its clocks in 2009.
const instants = fc.integer({ min: Date.UTC(2010, 0), max: Date.UTC(2101, 0) });
const periods = fc.constantFrom("today", "week", "month", "year");

test("the day of any instant is the one that the zone database gives for Dhaka", () => {
    const { format } = new Intl.DateTimeFormat("sv", {
        timeZone: "Asia/Dhaka",
    });
    forAll(instants, instant => assert.equal(dayOf(instant), format(instant)));
});

test("periods are those of the calendar, with weeks from Sunday", () => {
    const CASES = [
        ["today", "2027-01-01T00:00", "2027-01-01", "2027-01-01"],
        ["week", "2027-01-02T23:59", "2026-12-27", "2027-01-02"],
        ["week", "2027-01-03T00:00", "2027-01-03", "2027-01-09"],
        ["month", "2027-02-01T00:00", "2027-02-01", "2027-02-28"],
        ["month", "2028-02-10T12:00", "2028-02-01", "2028-02-29"],
        ["month", "2027-12-31T23:59", "2027-12-01", "2027-12-31"],
        ["year", "2027-01-01T00:00", "2027-01-01", "2027-12-31"],
    ];
    inEveryZone(() => {
        for (const [period, clock, from, to] of CASES) {
            assert.deepEqual(daysOf({ period }, `${clock}+06:00`), {
                from,
                to,
            });
        }
    });
});

test("a period holds the present, and meets its neighbours with no gap or overlap", () => {
    forAll(periods, instants, (period, now) => {
        const { start, end } = boundsOf({ period }, now);
        assert.ok(start <= now && now < end);
        assert.equal(boundsOf({ period }, start - 1).end, start);
        assert.equal(boundsOf({ period }, end).start, end);
    });
});

test("a custom range includes both its days, to the millisecond", () => {
    const isListed = createOrderFilter({
        period: "custom",
        from: "2027-01-05",
        to: "2027-01-06",
    });
    const clocks = [
        "04T23:59:59.999",
        "05T00:00:00.000",
        "06T23:59:59.999",
        "07T00:00:00.000",
    ];
    assert.deepEqual(
        clocks.map(clock =>
            isListed({ submittedAt: `2027-01-${clock}+06:00` }),
        ),
        [false, true, true, false],
    );
});

test("an order is dated by its submission, and until then by its creation", () => {
    const isToday = createOrderFilter({ period: "today" }, NOW);
    const createdAt = "2026-12-01T04:00Z";
    assert.equal(isToday({ createdAt, submittedAt: NOW }), true);
    assert.equal(isToday({ createdAt, submittedAt: null }), false);
    assert.equal(isToday({ createdAt: NOW }), true);
});

test("status and dealer narrow a list, each only when given", () => {
    const order = {
        createdAt: "2020-01-01T00:00Z",
        status: "draft",
        dealerId: "rahimCo",
    };
    const passes = filter => createOrderFilter(filter, NOW)(order);
    assert.equal(passes({}), true);
    assert.equal(passes({ status: "draft", dealerId: "rahimCo" }), true);
    assert.equal(passes({ status: "queued", dealerId: "rahimCo" }), false);
    assert.equal(passes({ status: "draft", dealerId: "karimCo" }), false);
});

test("a custom range needs two real days, in order", () => {
    const faultsOf = (from, to) =>
        inBrief(findPeriodFaults({ period: "custom", from, to }));
    assert.deepEqual(faultsOf("2028-02-29", "2028-02-29"), []);
    assert.deepEqual(faultsOf(), ["from required", "to required"]);
    assert.deepEqual(faultsOf("2027-01-07", "2027-01-06"), [
        "to endsBeforeStart",
    ]);
    for (const day of [
        "2027-02-29",
        "2027-13-01",
        "2027-1-7",
        "07/01/2027",
        "0027-01-07",
        NOW,
    ]) {
        assert.deepEqual(faultsOf("2020-01-01", day), ["to notADay"], day);
    }
    assert.deepEqual(findPeriodFaults({ period: "week" }), []);
});

test("a start that is no day puts no blame on the end", () => {
    const range = { period: "custom", from: "31/12/2026", to: "2027-01-07" };
    assert.deepEqual(inBrief(findPeriodFaults(range)), ["from notADay"]);
});
