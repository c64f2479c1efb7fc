import { coloursOf, THEMES } from "../../src/Config/colours.js";
import { colourPairsOf } from "./support/colourPairs.js";

// Relative luminance and contrast ratio, as WCAG 2 defines them.
const luminanceOf = hex => {
    const [red, green, blue] = /^#(..)(..)(..)$/
        .exec(hex)
        .slice(1)
        .map(channel => parseInt(channel, 16) / 255)
        .map(share =>
            share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4,
        );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrastOf = (...colours) => {
    const levels = colours.map(colour => luminanceOf(colour) + 0.05);
    return Math.max(...levels) / Math.min(...levels);
};

test("the measure gives the known contrasts", () => {
    expect(contrastOf("#000000", "#FFFFFF")).toBeCloseTo(21);
    expect(contrastOf("#FFFFFF", "#777777")).toBeCloseTo(4.48);
    expect(contrastOf("#0000FF", "#FFFFFF")).toBeCloseTo(8.59);
});

describe.each(THEMES)("in %s", theme => {
    test.each(["light", "dark"])(
        "all text has a contrast of 4.5 in %s mode",
        mode => {
            const faint = colourPairsOf(coloursOf(theme, mode === "dark"))
                .map(({ name, text, ground }) => [
                    name,
                    contrastOf(text, ground),
                ])
                .filter(([, contrast]) => contrast < 4.5);
            expect(faint).toEqual([]);
        },
    );
});
