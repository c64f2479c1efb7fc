import { authorisationOf, TIMEOUTS } from "./http.js";

const isSlipUrl = url => /^\/slips\/[\w-]+$/.test(url);

export const createSlipCalls = (request, { baseUrl, token }) => ({
    uploadSlip: file => {
        const data = new FormData();
        data.append("file", file);
        return request(
            { method: "post", url: "/slips", data, timeout: TIMEOUTS.bulk },
            body => isSlipUrl(body?.url),
        );
    },
    // The image loader sends these headers wherever the uri points.
    slipSource: url =>
        isSlipUrl(url)
            ? {
                  uri: baseUrl.replace(/\/+$/, "") + url,
                  headers: authorisationOf(token),
              }
            : null,
});
