// The preview's switches. They live in localStorage, which carries them over a
// reload and from the side panel into the phone's frame.
import { createStore } from "zustand/vanilla";

const KEY = "formash.switches";

const DEFAULTS = {
    offline: false,
    cameraDenied: false,
    delayMs: 0,
    nextFailure: null,
};

const readSaved = () => ({
    ...DEFAULTS,
    ...JSON.parse(localStorage.getItem(KEY)),
});

export const switches = createStore(readSaved);

export const setSwitches = changes => {
    switches.setState(changes);
    localStorage.setItem(KEY, JSON.stringify(switches.getState()));
};

window.addEventListener("storage", () => switches.setState(readSaved()));
