import { createContext, useContext } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { coloursOf } from "../Config/colours";
import { banglaType, latinType, systemScaleLimit } from "../Config/type";

export const ThemeContext = createContext(null);

export const useTheme = () => useContext(ThemeContext);

export const createTheme = (name, isDark, textScale) => ({
    isDark,
    textScale,
    colours: coloursOf(name, isDark),
    latin: StyleSheet.create(latinType(textScale)),
    bangla: StyleSheet.create(banglaType(textScale)),
    systemScaleLimit: systemScaleLimit(textScale),
});

/** Gives a hook for a style sheet that depends on the theme's colours. */
export const themedStyles = describe => {
    const sheets = new WeakMap();
    const useStyles = () => {
        const { colours } = useTheme();
        if (!sheets.has(colours)) {
            sheets.set(colours, StyleSheet.create(describe(colours)));
        }
        return sheets.get(colours);
    };
    return useStyles;
};

const TWO_COLUMN_WIDTH = 330;

/** Whether two columns of text fit side by side at the chosen text size. */
export const useFitsTwoColumns = () => {
    const theme = useTheme();
    const { width, fontScale } = useWindowDimensions();
    const scale = theme.textScale * Math.min(fontScale, theme.systemScaleLimit);
    return width / scale >= TWO_COLUMN_WIDTH;
};
