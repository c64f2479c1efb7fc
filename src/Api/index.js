import { createAuthCalls, signIn } from "./auth.js";
import { createRequest } from "./http.js";
import { createOrderCalls } from "./orders.js";
import { createReferenceCalls } from "./reference.js";
import { createSlipCalls } from "./slips.js";

export const createHttpApi = ({ baseUrl }) => ({
    signIn: credentials => signIn(createRequest(baseUrl), credentials),

    // A client keeps its token for life, so work begun under one sign-in can
    // never go out under the next.
    withToken: token => {
        const request = createRequest(baseUrl, token);
        return {
            ...createAuthCalls(request),
            ...createReferenceCalls(request),
            ...createSlipCalls(request, { baseUrl, token }),
            ...createOrderCalls(request),
        };
    },
});
