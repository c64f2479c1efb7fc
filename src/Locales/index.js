import { createInstance } from "i18next";

import { formatDigits, formatFigure, formatTaka } from "../Config/formats.js";
import bn from "./bn.js";
import en from "./en.js";

/** Each language under its own name, so that anyone can find theirs. */
export const LANGUAGE_NAMES = { en: "English", bn: "বাংলা" };

const FORMATS = {
    digits: formatDigits,
    figure: formatFigure,
    taka: formatTaka,
};

export const createTranslator = language => {
    const i18n = createInstance();
    i18n.init({
        lng: language,
        resources: { en: { translation: en }, bn: { translation: bn } },
        initAsync: false,
        interpolation: { escapeValue: false },
    });
    Object.entries(FORMATS).forEach(([name, format]) =>
        i18n.services.formatter.add(name, format),
    );
    return i18n;
};
