import { createStore } from "zustand/vanilla";
import { switches } from "./switches.js";

export const isOnline = () => navigator.onLine && !switches.getState().offline;

const lastSeen = createStore(isOnline);

const refresh = () => lastSeen.setState(isOnline());

const subscribe = listener => {
    listener(lastSeen.getState());
    return lastSeen.subscribe(state => listener(state));
};

window.addEventListener("online", refresh);
window.addEventListener("offline", refresh);
switches.subscribe(refresh);

export const network = { subscribe, refresh };
