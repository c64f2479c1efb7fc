import assert from "node:assert/strict";
import { test } from "node:test";
import { searchOver } from "./searchOver.js";

const ROWS = [
    ["1", "Blue Mug"],
    ["2", "Mug"],
    ["3", "Blue Jug"],
];

test("a text with no letter or digit gives every product, in order", () => {
    searchOver(...ROWS).finds(
        ["", " \n", "-/.", "(", "*", "\\[+?", "\u200d", "\0", "🙂"],
        ["1", "2", "3"],
    );
});

test("the products are the very objects given, in a list of the caller's own", () => {
    const { products, search } = searchOver(...ROWS);
    assert.equal(search("jug").products[0], products[2]);
    search("").products.pop();
    assert.equal(search("").products.length, 3);
});

test("a limit keeps the best rows", () => {
    const { search } = searchOver(...ROWS);
    for (const text of ["", "mug", "bleu"]) {
        const all = search(text);
        assert.deepEqual(search(text, 1), {
            ...all,
            products: [all.products[0]],
        });
        assert.deepEqual(search(text, 50), all);
    }
});

test("blank or missing codes and names do no harm", () => {
    const { finds } = searchOver(
        ["", "Sonali", ""],
        [null, "Rupali", null],
        ["7", "", "মগ"],
    );
    finds("sonali", [""]);
    finds("rupali", [null]);
    finds(["7", "মগ"], ["7"]);
});

test("an empty catalogue finds nothing", () => {
    searchOver().finds(["", "mug", "blue 30x60"], []);
});

test("a very long text is answered from its start", () => {
    const { finds, suggests } = searchOver(...ROWS);
    finds("jug ".repeat(100000), ["3"]);
    finds(["9".repeat(100000), "1x".repeat(50000)], []);
    suggests(`blue jug ${"please send soon ".repeat(10000)}`, ["3"]);
});

test("words that name properties of objects are ordinary words", () => {
    searchOver(["1", "Constructor"], ["2", "__proto__"]).finds("constructor", [
        "1",
    ]);
});
