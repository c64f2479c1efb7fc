import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { createStore } from "idb-keyval";

// The preview of each API is a phone of its own, though they share an address.
const PREFIX = `formash.${import.meta.env.MODE}.`;

/** async-storage's own browser build, which is IndexedDB. */
export const openStore = name => createAsyncStorage(PREFIX + name);

/** A store for idb-keyval, which holds files and objects as they are. */
export const openObjectStore = name => createStore(PREFIX + name, "objects");

const deleteDatabase = ({ name }) =>
    new Promise((resolve, reject) => {
        const request = indexedDB.deleteDatabase(name);
        request.onsuccess = resolve;
        request.onerror = () => reject(request.error);
    });

/** Waits until no page has the app open. */
export const eraseStores = async () => {
    const databases = await indexedDB.databases();
    await Promise.all(
        databases
            .filter(({ name }) => name.startsWith(PREFIX))
            .map(deleteDatabase),
    );
};
