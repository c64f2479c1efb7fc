import { get, set } from "idb-keyval";
import { shallow } from "zustand/vanilla/shallow";
import slipUrl from "../demo/depositSlip.jpg";
import { generateCompany } from "../demo/generateCompany.js";
import { isOnline } from "../device/browserNetwork.js";
import { openObjectStore } from "../device/browserStorage.js";
import { setSwitches, switches } from "../device/switches.js";
import logins from "../logins.json";
import { createMemoryApi } from "../memoryApi/index.js";
import { aroundCalls } from "./aroundCalls.js";

const newCompany = async () => {
    const slip = await fetch(slipUrl);
    const slipBytes = new Uint8Array(await slip.arrayBuffer());
    return generateCompany({ logins, slipBytes });
};

/**
 * The in-memory API, under the switches. Its tables are saved in the browser,
 * so that after a reload it still knows the session and orders that the app does.
 */
export const openMemoryApi = async () => {
    const store = openObjectStore("memoryApi");
    let saved = await get("tables", store);
    const api = createMemoryApi(saved ?? (await newCompany()));

    const saveChanges = async () => {
        const tables = api.backOffice.dump();
        if (!shallow(tables, saved)) {
            saved = tables;
            await set("tables", tables, store);
        }
    };

    return aroundCalls(api, (operation, send) => {
        const { delayMs, nextFailure } = switches.getState();
        api.conditions.set({ delayMs, offline: !isOnline() });
        if (isOnline() && nextFailure?.operation === operation) {
            api.conditions.failNext(operation, nextFailure.failure);
            setSwitches({ nextFailure: null });
        }
        return send().finally(saveChanges);
    });
};
