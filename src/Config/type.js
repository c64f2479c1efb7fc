export const TEXT_SCALES = [0.85, 1, 1.15, 1.3, 1.4];

// [font size, line height, weight]
const VARIANTS = {
    display: [24, 32, "SemiBold"],
    heading: [20, 28, "SemiBold"],
    title: [18, 24, "SemiBold"],
    strong: [16, 24, "SemiBold"],
    large: [16, 24, "Regular"],
    label: [14, 20, "Medium"],
    body: [14, 20, "Regular"],
    tag: [12, 16, "Medium"],
    caption: [12, 16, "Regular"],
};

// Bangla's vowel signs reach further above and below the line than Latin letters.
const BANGLA_LINE_HEIGHT = 1.5;

// Android finds a font by its file name, so each weight is a family of its own.
const stylesOf = (family, scale, leastLineHeight = 1) =>
    Object.fromEntries(
        Object.entries(VARIANTS).map(
            ([variant, [size, lineHeight, weight]]) => [
                variant,
                {
                    fontFamily: `${family}-${weight}`,
                    fontSize: Math.round(size * scale),
                    lineHeight: Math.round(
                        Math.max(lineHeight, size * leastLineHeight) * scale,
                    ),
                },
            ],
        ),
    );

export const latinType = scale => stylesOf("Poppins", scale);

export const banglaType = scale =>
    stylesOf("NotoSansBengali", scale, BANGLA_LINE_HEIGHT);

/** How far the phone's own text size may enlarge ours before a screen would break. */
export const systemScaleLimit = scale => TEXT_SCALES.at(-1) / scale;

/** The taka sign alone does not make a text Bangla. */
export const hasBangla = text => /[\u0980-\u09f2]/.test(text);
