import { test } from "node:test";
import { searchOver } from "./searchOver.js";

test("punctuated codes: found with any punctuation or none, in either script's digits", () => {
    const { finds } = searchOver(["E-3020/MR/600"], ["E-4040/GL/300"]);
    finds(
        [
            "e3020mr",
            "৩০২০",
            "E-3020/MR/600",
            "e 3020 mr 600",
            "e.৩০২০_mr",
            "MR/600",
            "20mr6",
            "600",
        ],
        ["E-3020/MR/600"],
    );
});

test("near-identical codes: the exact one ranks first, and an absent one is not corrected", () => {
    const { finds, suggests } = searchOver(
        ["WT-30601"],
        ["AWT-3060"],
        ["WT-3061"],
        ["WT-3060"],
    );
    finds(
        ["WT-3060", "wt3060", "wt 3060"],
        ["WT-3060", "WT-30601", "AWT-3060"],
    );
    finds("3062", []);
    suggests("WX-3061", ["WT-3061"]);
});

test("numeric codes keep their zeros, and rank whole, start, end, middle", () => {
    const { finds } = searchOver(["2170"], ["0017"], ["1700"], ["17"]);
    finds(["0017", "০০১৭"], ["0017"]);
    finds("17", ["17", "1700", "0017", "2170"]);
    finds("0018", []);
});

test("of codes equal but for punctuation or case, the one most like the text ranks first", () => {
    const { finds } = searchOver(
        ["A-12-3"],
        ["A-1-23"],
        ["A/1/23"],
        ["a-1-23"],
    );
    finds("A/1/23", ["A/1/23", "A-1-23", "a-1-23", "A-12-3"]);
    finds("a-1-23", ["a-1-23", "A-1-23", "A/1/23", "A-12-3"]);
    finds("a 12 3", ["A-12-3", "A-1-23", "A/1/23", "a-1-23"]);
});

test("a code that is also a word or a size ranks above the names that have it", () => {
    const { finds } = searchOver(["1", "Onyx 30x60"], ["ONYX"], ["30*60"]);
    finds("onyx", ["ONYX", "1"]);
    finds(["30x60", "30*60", "30 × 60"], ["30*60", "1"]);
    finds("3060", ["30*60"]);
});

test("a word goes together with a part of a code", () => {
    const { finds, suggests } = searchOver(
        ["WT-3060-GL", "Onyx", "অনিক্স"],
        ["WT-2540-GL", "Onyx", "অনিক্স"],
        ["WT-3060-MT", "Padma"],
    );
    finds(
        [
            "onyx 3060",
            "3060 onyx",
            "3060 on",
            "অনিক্স ৩০৬০",
            "onyx wt-30",
            "wt 3060 onyx",
        ],
        ["WT-3060-GL"],
    );
    suggests("onyx3060", ["WT-3060-GL"]);
});

test("an absent code is not pieced together from another product's code and name", () => {
    searchOver(["CB 1234B", "Aurora Basin"]).suggests(
        ["CB 1234A", "CB 1234 A"],
        ["CB 1234B"],
    );
    searchOver(["WT-3060-GL-555"]).suggests(
        ["WT-3060-GL-306", "wt 3060 gl 306"],
        ["WT-3060-GL-555"],
    );
    searchOver(["TAP 100", "Tap"], ["BOX 474", "Tap Box"]).suggests(
        ["TAP 474", "TAP-474"],
        ["BOX 474"],
    );
});

test("a typo in a code's letters is not mended", () => {
    searchOver(["ABCDEF"]).finds("abcdxf", []);
});

test("one letter finds the codes that it starts, or else those that hold it", () => {
    const { finds } = searchOver(["SW-1"], ["WB-2"]);
    finds("w", ["WB-2"]);
    finds("b", ["WB-2"]);
});

test("an absent code with repeated parts does not find codes with one of them", () => {
    searchOver(["12.12.13"]).suggests("12 12 12", ["12.12.13"]);
});
