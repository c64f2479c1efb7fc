import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useColorScheme } from "react-native";

import { createTranslator } from "../Locales";
import { createWords } from "../Locales/words";
import { usePrefs } from "./services";
import { createTheme, ThemeContext } from "./theme";
import { WordsContext } from "./words";

const useChosenTheme = ({ mode, theme, textScale }) => {
    const systemMode = useColorScheme();
    const isDark = (mode === "system" ? systemMode : mode) === "dark";
    return useMemo(
        () => createTheme(theme, isDark, textScale),
        [theme, isDark, textScale],
    );
};

const useChosenWords = ({ language }) => {
    const [i18n] = useState(() => createTranslator(language));
    const { t } = useTranslation(undefined, { i18n });
    useEffect(() => {
        if (i18n.language !== language) {
            i18n.changeLanguage(language);
        }
    }, [i18n, language]);
    return useMemo(() => createWords(t, i18n.language), [t, i18n]);
};

/** Applies the language, colours and text size to all inside it, as they change. */
const PrefsProvider = ({ children }) => {
    const prefs = usePrefs();
    return (
        <ThemeContext value={useChosenTheme(prefs)}>
            <WordsContext value={useChosenWords(prefs)}>
                {children}
            </WordsContext>
        </ThemeContext>
    );
};

export default PrefsProvider;
