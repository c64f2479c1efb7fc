import { createContext, useContext } from "react";

export const WordsContext = createContext(null);

/** `t` and the formats of the chosen language: see `createWords`. */
export const useWords = () => useContext(WordsContext);
