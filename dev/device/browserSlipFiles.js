import { del, get, set } from "idb-keyval";
import { openObjectStore } from "./browserStorage.js";

const files = openObjectStore("device.slipFiles");

const keep = async (uri, name) => {
    const response = await fetch(uri);
    await set(name, await response.blob(), files);
};

const exists = async name => Boolean(await get(name, files));

const remove = name => del(name, files);

// As on a phone, a missing file still has an address, which then fails to load.
const uriOf = async name =>
    URL.createObjectURL((await get(name, files)) ?? new Blob());

const asUpload = async name => {
    const blob = await get(name, files);
    if (!blob) {
        throw new Error(`There is no slip file "${name}"`);
    }
    return new File([blob], name, { type: blob.type });
};

export const slipFiles = { keep, exists, remove, uriOf, asUpload };
