import { TIMEOUTS } from "./http.js";

const isReference = body => typeof body?.cursor === "string";

export const createReferenceCalls = request => ({
    getReference: since =>
        request(
            { url: "/reference", params: { since }, timeout: TIMEOUTS.bulk },
            isReference,
        ),
});
