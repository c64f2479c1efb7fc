const BRANDS = {
    blue: { deep: "#0D47A1", light: "#1565C0", dark: "#90CAF9" },
    teal: { deep: "#004D40", light: "#00695C", dark: "#80CBC4" },
    terracotta: { deep: "#7A2E12", light: "#9C3D1A", dark: "#FFB599" },
    violet: { deep: "#4527A0", light: "#5E35B1", dark: "#C7B4F2" },
};

const NEUTRALS = {
    light: {
        page: "#F5F5F5",
        card: "#FFFFFF",
        well: "#EBEBEB",
        border: "#E0E0E0",
        outline: "#8A8A8A",
        text: "#212121",
        hint: "#616161",
        onFill: "#FFFFFF",
        success: "#276C2B",
        danger: "#C62828",
        warning: "#9A4708",
    },
    dark: {
        page: "#121212",
        card: "#1E1E1E",
        well: "#2C2C2C",
        border: "#383838",
        outline: "#7A7A7A",
        text: "#EEEEEE",
        hint: "#B0B0B0",
        onFill: "#121212",
        success: "#81C784",
        danger: "#FF8A80",
        warning: "#FFB74D",
    },
};

const FIXED = {
    onHeader: "#FFFFFF",
    onHeaderHint: "#DDDDDD",
    onHeaderTint: "#FFFFFF2E",
    photo: "#000000",
    onPhotoTint: "#00000099",
};

export const THEMES = Object.keys(BRANDS);

export const MODES = ["light", "dark", "system"];

/** The colours that also come as a tint, to sit behind text of that colour. */
export const TONES = ["primary", "success", "danger", "warning", "hint"];

const TINT_SHARE = 0.1;

// Opaque, so that text keeps its contrast whatever lies under the tint.
const tintOn = (ground, colour) => {
    const channels = [1, 3, 5].map(at => {
        const [under, over] = [ground, colour].map(hex =>
            parseInt(hex.slice(at, at + 2), 16),
        );
        return Math.round(under + (over - under) * TINT_SHARE);
    });
    return `#${channels.map(value => value.toString(16).padStart(2, "0")).join("")}`;
};

export const coloursOf = (theme, isDark) => {
    const mode = isDark ? "dark" : "light";
    const brand = BRANDS[theme];
    const colours = {
        ...FIXED,
        ...NEUTRALS[mode],
        primary: brand[mode],
        header: brand.deep,
        gradient: [isDark ? NEUTRALS.dark.page : brand.light, brand.deep],
    };
    const tints = TONES.map(tone => [
        tone,
        tintOn(colours.card, colours[tone]),
    ]);
    return { ...colours, tints: Object.fromEntries(tints) };
};
