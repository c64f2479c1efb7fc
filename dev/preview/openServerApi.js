import { refusal } from "../../rules/refusal.js";
import { createHttpApi } from "../../src/Api/index.js";
import { isOnline } from "../device/browserNetwork.js";
import { switches } from "../device/switches.js";
import { aroundCalls } from "./aroundCalls.js";

/** The real client, behind the network switches. */
export const openServerApi = () =>
    aroundCalls(
        createHttpApi({ baseUrl: "/api" }),
        async (_operation, send) => {
            const { delayMs } = switches.getState();
            if (delayMs > 0) {
                await new Promise(resolve => setTimeout(resolve, delayMs));
            }
            if (!isOnline()) {
                throw refusal("unreachable");
            }
            return send();
        },
    );
