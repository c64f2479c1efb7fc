import { randomUUID } from "node:crypto";
import { createMemoryStorage } from "./memoryStorage.js";

const JPEG_START = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
const JPEG_END = Uint8Array.of(0xff, 0xd9);

const createNetwork = () => {
    const listeners = new Set();
    let isOnline = true;
    return {
        subscribe: listener => {
            listeners.add(listener);
            Promise.resolve().then(
                () => listeners.has(listener) && listener(isOnline),
            );
            return () => listeners.delete(listener);
        },
        // Every change is told at once, so there is never a missed one to find.
        refresh: () => {},
        set: value => {
            isOnline = value;
            listeners.forEach(listener => listener(isOnline));
        },
    };
};

const createVault = () => {
    let held = null;
    return {
        read: async () => held,
        save: async secret => {
            held = secret;
        },
        clear: async () => {
            held = null;
        },
    };
};

const createPhotos = () => {
    let count = 0;
    const photos = {
        isCameraAllowed: true,
        settingsOpened: 0,
        requestCamera: async () => photos.isCameraAllowed,
        pick: async source => `memory://${source}/${++count}`,
        shrink: async (uri, maxEdge) => `${uri}@${maxEdge}`,
        openSettings: () => {
            photos.settingsOpened += 1;
        },
    };
    return photos;
};

// A file holds the uri that it was kept from, between a JPEG's two markers.
const createSlipFiles = () => {
    const uriByName = new Map();
    return {
        keep: async (uri, name) => {
            uriByName.set(name, uri);
        },
        exists: async name => uriByName.has(name),
        remove: async name => {
            uriByName.delete(name);
        },
        uriOf: async name => `memory://slips/${name}`,
        asUpload: async name => {
            if (!uriByName.has(name)) {
                throw new Error(`There is no slip file "${name}"`);
            }
            const parts = [JPEG_START, uriByName.get(name), JPEG_END];
            return new File(parts, name, { type: "image/jpeg" });
        },
        names: () => [...uriByName.keys()],
    };
};

const createHaptics = () => {
    const played = [];
    return { played, play: kind => played.push(kind) };
};

/**
 * The `device` without its two components. It outlives the services that use
 * it, so handing it to new ones is a restart. Its controls for tests are
 * `storage`, `network.set`, `photos.isCameraAllowed`, `photos.settingsOpened`,
 * `slipFiles.names` and `haptics.played`.
 */
export const createMemoryDevice = () => {
    const { open, ...storage } = createMemoryStorage();
    return {
        openStore: open,
        storage,
        newId: () => randomUUID(),
        network: createNetwork(),
        vault: createVault(),
        photos: createPhotos(),
        slipFiles: createSlipFiles(),
        haptics: createHaptics(),
    };
};
