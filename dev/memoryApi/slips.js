import { canSeeOrder } from "../../rules/access.js";
import { LIMITS } from "../../rules/limits.js";
import { refusal } from "../../rules/refusal.js";
import { userOf } from "./accounts.js";
import { randomId } from "./rows.js";

const urlOf = slip => `/slips/${slip.id}`;

export const slipUrlsOf = (tables, user) =>
    tables.slips.filter(slip => slip.uploadedBy === user.id).map(urlOf);

export const uploadSlip = async ({ tables, user }, file) => {
    const bytes = new Uint8Array(await file.arrayBuffer());
    if (bytes.length > LIMITS.slipBytes) {
        throw refusal("tooLarge");
    }
    const slip = {
        id: randomId(),
        uploadedBy: user.id,
        type: file.type,
        bytes,
    };
    tables.slips = [...tables.slips, slip];
    return { url: urlOf(slip) };
};

const canSeeSlip = (tables, user, slip) =>
    slip.uploadedBy === user.id ||
    tables.orders.some(
        order =>
            canSeeOrder(user, order) &&
            order.payments.some(({ slipUrl }) => slipUrl === urlOf(slip)),
    );

// A screen asks on every render, and a slip can be megabytes.
const dataUris = new WeakMap();

const dataUriOf = slip => {
    if (!dataUris.has(slip)) {
        const binary = Array.from(slip.bytes, byte =>
            String.fromCharCode(byte),
        );
        dataUris.set(slip, `data:${slip.type};base64,${btoa(binary.join(""))}`);
    }
    return dataUris.get(slip);
};

/** There is no request to refuse, so a slip that the user may not see is null. */
export const slipSource = (tables, token, url) => {
    const user = userOf(tables, token);
    const slip = tables.slips.find(row => urlOf(row) === url);
    return user && slip && canSeeSlip(tables, user, slip)
        ? { uri: dataUriOf(slip) }
        : null;
};
