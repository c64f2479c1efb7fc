import assert from "node:assert/strict";
import { test } from "node:test";
import { searchOver } from "./searchOver.js";

test("two encodings of a letter: য়, ড় and ঢ় are found either way", () => {
    const spellings = [
        ["শাও\u09dfার", "শাও\u09af\u09bcার"],
        ["ব\u09dc", "ব\u09a1\u09bc"],
        ["গা\u09dd", "গা\u09a2\u09bc"],
    ];
    for (const [single, double] of spellings) {
        searchOver(
            ["1", "", single],
            ["2", "", double],
            ["3", "", "কমোড"],
        ).finds([single, double], ["1", "2"]);
    }
});

test("joiners: a name is found with another joiner or none, and shown as stored", () => {
    const { finds, search } = searchOver(
        ["1", "Rack", "র\u200d্যাক"],
        ["2", "Mug", "মগ"],
    );
    finds(["র\u200d্যাক", "র\u200c্যাক", "র্যাক"], ["1"]);
    assert.equal(search("র্যাক").products[0].nameBn, "র\u200d্যাক");
});

test("vowel signs: বেসিন finds basins, and not বসন", () => {
    const { finds } = searchOver(
        ["1", "Cloth", "বসন"],
        ["2", "Basin", "বেসিন"],
        ["3", "Dishes", "বাসন"],
    );
    finds("বেসিন", ["2"]);
    finds("বসন", ["1"]);
});

test("ৎ is found in its older encoding, and ো when typed in two halves", () => {
    const { finds } = searchOver(["1", "", "উৎসব"], ["2", "", "কম\u09cbড"]);
    finds("উত্\u200dসব", ["1"]);
    finds("কম\u09c7\u09beড", ["2"]);
});

test("words are found by their starts, in any order and in mixed scripts", () => {
    const { finds } = searchOver(
        ["1", "Onyx White Basin", "অনিক্স সাদা বেসিন"],
        ["2", "Onyx Black Basin", "অনিক্স কালো বেসিন"],
    );
    finds(
        [
            "basin WHITE",
            "  whi   ony ",
            "বেসি সাদা",
            "onyx সাদা",
            "white,basin",
            "white white",
        ],
        ["1"],
    );
});

test("the whole name ranks first, then first words, whole words, starts of words and codes", () => {
    const { finds } = searchOver(
        ["PAN-9"],
        ["1", "Wall Panel"],
        ["2", "Panel"],
        ["3", "Oriental Pan"],
        ["4", "Pan Cover"],
        ["5", "Pan"],
        ["6", "Japan"],
    );
    finds("pan", ["5", "4", "3", "2", "1", "PAN-9"]);
});

test("products that tie keep the catalogue's order", () => {
    const { finds } = searchOver(
        ["1", "Blue Mug Tall"],
        ["2", "BLUE MUG WIDE"],
        ["3", "Blue Mug Small"],
    );
    finds(["mug", "blue mug", "mug blue"], ["1", "2", "3"]);
});

test("apostrophes and accents make no difference", () => {
    const { finds } = searchOver(
        ["1", "Chef’s Café"],
        ["2", "Chefs Cafe"],
        ["3", "Mug"],
    );
    finds(["chef's", "chefs", "cafe", "CAFÉ"], ["1", "2"]);
});

test("a model number in a name is found with or without its punctuation", () => {
    searchOver(
        ["A", "Mixer K-2041"],
        ["B", "Mixer K2041"],
        ["C", "Mixer K-2042"],
    ).finds(["k2041", "K-2041", "k 2041", "2041"], ["A", "B"]);
});

test("a decimal is one number, and ranks above codes with its digits", () => {
    const { finds } = searchOver(
        ["X750"],
        ["A", "Plate 7.5 inch"],
        ["B", "Plate 5.7 inch"],
        ["C", "Plate 75"],
    );
    finds(["7.5", "৭.৫"], ["A", "X750"]);
});

test("a size is the same in every spelling, and while half typed", () => {
    const spellings = [
        "30x60",
        "30*60",
        "30 × 60",
        "30 X 60 cm",
        "(30x60cm)",
        '30"x60"',
        "30cm x 60cm",
        "৩০×৬০ সেমি",
    ];
    const codes = Array.from("ABCDEFGH");
    const { finds } = searchOver(
        ...spellings.map((size, at) => [codes[at], `Tile ${size}`]),
        ["Y", "Tile 60x30"],
        ["Z", "Tile 130x60"],
    );
    finds(
        [
            ...spellings,
            "30 by 60",
            "30x",
            "30 ×",
            "30 * ",
            "30x6",
            "tile ৩০ x ৬",
        ],
        codes,
    );
});

test("a size with three sides or decimals is found by its parts", () => {
    const { finds } = searchOver(
        ["A", "Basin 600 x 400 x 150mm"],
        ["B", "Tile 7.5×15"],
    );
    finds(["600*400*150", "600x400", "400x150", "400", "150 mm"], ["A"]);
    finds("7.5 x 15", ["B"]);
});

test("banks are found with their words apart or run together", () => {
    const { finds } = searchOver(
        ["1", "DUTCH-BANGLA BANK"],
        ["2", "AL-ARAFAH ISLAMI BANK"],
        ["3", "BANGLADESH BANK"],
    );
    finds(
        ["dutch bangla", "dutchbangla", "dutchban", "dutchbanglabank"],
        ["1"],
    );
    finds(["al arafah", "al-arafah", "alarafah"], ["2"]);
});

test("branches are found by name, number and a part of the routing number", () => {
    const { finds } = searchOver(
        ["099100001", "MIRPUR"],
        ["099260002", "MIRPUR SECTION-10"],
        ["099220003", "COX'S BAZAR"],
    );
    finds(
        ["coxs bazar", "cox's", "coxsbazar", "099220003", "99220003", "2200"],
        ["099220003"],
    );
    finds("mirpur 10", ["099260002", "099100001"]);
});
