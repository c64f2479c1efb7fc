import BrowserDatePicker from "./BrowserDatePicker.jsx";
import BrowserGradient from "./BrowserGradient.jsx";
import { network } from "./browserNetwork.js";
import { photos } from "./browserPhotos.js";
import { slipFiles } from "./browserSlipFiles.js";
import { openStore } from "./browserStorage.js";

const VIBRATIONS = { tap: 10, success: [15, 60, 25], error: [40, 50, 40] };

const secrets = openStore("device.vault");

const vault = {
    read: () => secrets.getItem("session").catch(() => null),
    save: secret => secrets.setItem("session", secret),
    clear: () => secrets.removeItem("session"),
};

const haptics = {
    play: kind => {
        // A browser logs an error for a vibration before the first touch.
        if (navigator.userActivation.hasBeenActive) {
            navigator.vibrate?.(VIBRATIONS[kind]);
        }
    },
};

export const device = {
    openStore,
    newId: () => crypto.randomUUID(),
    network,
    vault,
    photos,
    slipFiles,
    haptics,
    DatePicker: BrowserDatePicker,
    Gradient: BrowserGradient,
};
