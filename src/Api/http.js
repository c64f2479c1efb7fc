import axios from "axios";
import { Refusal, refusal } from "../../rules/refusal.js";

const SECOND = 1000;

// Android times the whole call, so each must cover its transfer on a 2G link.
export const TIMEOUTS = {
    usual: 20 * SECOND,
    order: 45 * SECOND,
    bulk: 180 * SECOND,
};

export const authorisationOf = token => ({ Authorization: `Bearer ${token}` });

const isOurRefusal = body =>
    typeof body?.code === "string" &&
    typeof body.message === "string" &&
    Array.isArray(body.faults) &&
    Array.isArray(body.lineIds);

const refusalOf = ({ response }) =>
    isOurRefusal(response?.data)
        ? new Refusal({ ...response.data, status: response.status })
        : refusal("unreachable");

/**
 * Gives `request(config, isOurs)`, which resolves to the reply's body or throws
 * a Refusal. A Wi-Fi login page can answer with any status, so a reply counts
 * only when `isOurs(body, status)` recognises it.
 */
export const createRequest = (baseUrl, token) => {
    const http = axios.create({
        baseURL: baseUrl,
        allowAbsoluteUrls: false,
        timeout: TIMEOUTS.usual,
    });
    if (token) {
        http.interceptors.request.use(config => {
            config.headers.set(authorisationOf(token));
            return config;
        });
    }

    return async (config, isOurs) => {
        const { data, status } = await http.request(config).catch(error => {
            throw refusalOf(error);
        });
        if (!isOurs(data, status)) {
            throw refusal("unreachable");
        }
        return data;
    };
};
