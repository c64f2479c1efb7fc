import { refusal } from "../../rules/refusal.js";
import { returnedDraft } from "../stores/drafts.js";
import { patchPayments } from "../stores/draftSlips.js";
import { bodyOf } from "../stores/storedDrafts.js";
import { answerTo, isFinal } from "./answers.js";

const slipPath = at => `payments.${at}.slipUrl`;

const slipsToUpload = ({ form }) =>
    form.payments.flatMap(({ slipLocalPath: name, slipUrl }, at) =>
        name && !slipUrl ? { name, path: slipPath(at) } : [],
    );

const patchSlips = (draft, slips, patch) =>
    patchPayments(draft, (payment, at) =>
        slips.some(({ path }) => path === slipPath(at)) ? patch : null,
    );

const slipRefusal = (slips, code) =>
    refusal(
        "invalid",
        slips.map(({ path }) => ({ path, code })),
    );

/**
 * Gives `advance(draft)`, which takes a queued draft one step on: it uploads one
 * slip, or posts the order. The dealer may edit or delete between steps, so each
 * needs the draft read afresh. It rejects when there was no definite answer.
 */
export const createSendSteps = ({
    drafts,
    client,
    slipFiles,
    newId,
    onPlaced,
    onRefused,
}) => {
    const reuploadedIds = new Set();

    const returnForMissing = (draft, slips) => {
        const patch = { slipLocalPath: null, slipMissing: true };
        const reason = slipRefusal(slips, "slipMissing");
        const next = returnedDraft(patchSlips(draft, slips, patch), reason);
        return drafts.replace(draft, next);
    };

    const upload = async (draft, slip) => {
        try {
            const file = await slipFiles.asUpload(slip.name);
            const { url } = await client.uploadSlip(file);
            await drafts.keepSlipUrl(draft.id, slip.name, url);
        } catch (error) {
            if (!isFinal(error)) {
                throw error;
            }
            const reason = slipRefusal([slip], "slipRefused");
            await drafts.replace(draft, returnedDraft(draft, reason));
        }
    };

    // A missing file would look like a network failure, and be retried for ever.
    const uploadFirst = async (draft, slips) => {
        const isThere = await Promise.all(
            slips.map(({ name }) => slipFiles.exists(name)),
        );
        const missing = slips.filter((slip, at) => !isThere[at]);
        await (missing.length > 0
            ? returnForMissing(draft, missing)
            : upload(draft, slips[0]));
    };

    // A server restored from a backup has lost slips that the phone still has.
    // They are uploaded once more before the dealer is troubled.
    const settleRefusal = async (draft, reason) => {
        const lost = reason.faults.filter(({ code }) => code === "unknownSlip");
        const others = reason.faults.filter(fault => !lost.includes(fault));
        const next = patchSlips(draft, lost, { slipUrl: null });
        const isOnlySlips = lost.length > 0 && others.length === 0;
        if (isOnlySlips && !reuploadedIds.has(draft.id)) {
            await drafts.replace(draft, { ...next, attempted: false });
            reuploadedIds.add(draft.id);
            return;
        }
        const { code, message } = reason;
        const faults = isOnlySlips ? lost : others;
        await onRefused(bodyOf(draft), faults);
        await drafts.replace(
            draft,
            returnedDraft(next, { code, message, faults }),
        );
        reuploadedIds.delete(draft.id);
    };

    // The lock, `attempted`, is the attempt's id. Every post under it carries that
    // id, so the server can refuse a late one as it refused its retry.
    const post = async queued => {
        const draft = queued.attempted
            ? queued
            : { ...queued, attempted: newId() };
        if (!(await drafts.replace(queued, draft))) {
            return;
        }
        const body = { ...bodyOf(draft), attemptId: draft.attempted };
        const answer = await answerTo(client, body);
        if (answer.order) {
            onPlaced(answer.order);
            await drafts.removeSent(draft.id);
        } else {
            await settleRefusal(draft, answer.reason);
        }
    };

    return draft => {
        const slips = slipsToUpload(draft);
        return slips.length > 0 ? uploadFirst(draft, slips) : post(draft);
    };
};
