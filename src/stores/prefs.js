import { createStore } from "zustand/vanilla";
import { createSaver, openShelf } from "./shelf.js";

const DEFAULTS = {
    language: "en",
    mode: "system",
    theme: "blue",
    textScale: 1,
    haptics: true,
};
const NAMES = Object.keys(DEFAULTS);

// Each has its own key, so a change never overwrites one that failed to load.
export const createPrefs = device => {
    const shelf = openShelf(device, "prefs");
    const store = createStore(set => ({
        ...DEFAULTS,
        saveFailed: false,
        change: patch => {
            set(patch);
            return save(patch);
        },
    }));
    const save = createSaver(shelf, store);

    const load = async () => {
        const values = await shelf.readEach(NAMES);
        const stored = NAMES.map((name, at) => [name, values[at]]).filter(
            ([name, value]) => typeof value === typeof DEFAULTS[name],
        );
        store.setState(Object.fromEntries(stored));
    };

    return { store, load, retry: () => save() };
};
