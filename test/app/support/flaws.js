import { StyleSheet } from "react-native";
import { coloursOf, THEMES } from "../../../src/Config/colours.js";
import en from "../../../src/Locales/en.js";
import { colourPairsOf } from "./colourPairs.js";

const CHECKED_PAIRS = new Set(
    THEMES.flatMap(theme => [coloursOf(theme, false), coloursOf(theme, true)])
        .flatMap(colourPairsOf)
        .map(({ text, ground }) => `${text} on ${ground}`),
);

const UNFINISHED = new RegExp(
    `{{|undefined|NaN|\\[object|^(${Object.keys(en).join("|")})\\.\\w+$`,
);

const flawOfText = (text, type, { colour, ground, isIcon }) => {
    const pair = `${colour} on ${ground}`;
    // A browser draws this, and a phone does not.
    if (type !== "Text") {
        return `"${text}" is in a ${type}, outside any Text`;
    }
    if (UNFINISHED.test(text)) {
        return `"${text}" lacks a translation or a value`;
    }
    return isIcon || CHECKED_PAIRS.has(pair)
        ? []
        : `"${text}" is ${pair}, which colourPairs.js does not list`;
};

/** What is wrong with the text of a rendered tree, in words. */
export const flawsOf = ({ type, props, children }, around = {}) => {
    const style = StyleSheet.flatten(props.style) || {};
    const look = {
        colour: style.color ?? around.colour,
        ground: style.backgroundColor ?? around.ground,
        isIcon: /^Material/.test(style.fontFamily),
    };
    return (children ?? []).flatMap(child =>
        typeof child === "string"
            ? flawOfText(child, type, look)
            : flawsOf(child, look),
    );
};
