import { TONES } from "../../../src/Config/colours.js";

const ACCENTS = TONES.filter(tone => tone !== "hint");

const TEXT_BY_GROUND = {
    page: ["text", ...TONES],
    card: ["text", ...TONES],
    well: ["text", "hint"],
    header: ["onHeader", "onHeaderHint"],
    photo: ["onHeader"],
    ...Object.fromEntries(ACCENTS.map(tone => [tone, ["onFill"]])),
};

/** Each colour of text with a ground that it may lie on. A screen that draws another pair fails its test. */
export const colourPairsOf = colours => {
    const pairs = (name, ground, tones) =>
        tones.map(tone => ({
            name: `${tone} on ${name}`,
            text: colours[tone],
            ground,
        }));
    return [
        ...Object.entries(TEXT_BY_GROUND).flatMap(([name, tones]) =>
            pairs(name, colours[name], tones),
        ),
        ...TONES.flatMap(tone =>
            pairs(`the tint of ${tone}`, colours.tints[tone], [
                tone,
                "text",
                "hint",
            ]),
        ),
    ];
};
