import { test } from "node:test";
import { searchOver } from "./searchOver.js";

const { finds, suggests } = searchOver(
    ["1", "Carrara White Basin", "কারারা সাদা বেসিন"],
    ["2", "Carrara Black Shower", "কারারা কালো শাও\u09dfার"],
    ["3", "Padma White Tile 30x60"],
    ["4", "Padma Block Teapot"],
    ["5", "Surma White Mug"],
);

test("one letter may be dropped, added, changed or swapped, the first one too", () => {
    suggests(
        [
            "carara",
            "carrarra",
            "carrera",
            "carraar",
            "karrara",
            "arrara",
            "acrrara",
        ],
        ["1", "2"],
    );
    suggests(["carara white", "carara whiet"], ["1"]);
});

test("a typo is mended before the word is finished", () => {
    suggests(["karr", "carar"], ["1", "2"]);
});

test("a typo in a Bangla word is mended, with য় as one letter", () => {
    suggests(["বেশিন", "বেসীন", "বসিন"], ["1"]);
    suggests(["শাওযার", "শাওলার", "কা\u09dfো"], ["2"]);
});

test("a word that matches is not widened to its neighbours", () => {
    finds("black", ["2"]);
});

test("a typo that makes another real word is mended when nothing matches", () => {
    suggests("carrara block", ["2"]);
});

test("an ending, or a space inside a word, is forgiven", () => {
    suggests(["basins", "বেসিনের"], ["1"]);
    suggests("tea pot", ["4"]);
});

test("a size turned round or without its sign is suggested, but no digit is changed", () => {
    suggests(["60x30", "3060"], ["3"]);
    finds("30x61", []);
});

test("when no product has every word, those with the most are suggested", () => {
    suggests(
        ["carrara basin golden", "a carrara basin for my bathroom"],
        ["1"],
    );
});

test("of two words that no product shares, the rarer ranks first", () => {
    suggests("white teapot", ["4", "1", "3", "5"]);
});

test("a text that is like nothing gives no rows, and is not flagged", () => {
    finds("zzzz qqqq", []);
});
