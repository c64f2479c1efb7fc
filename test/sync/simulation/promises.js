// What the app promises a dealer.
import assert from "node:assert/strict";

/** The last act of these kinds that surely happened, and any that may have since. */
const standing = ({ acts }, kinds) => {
    const fitting = acts.filter(({ kind }) => kinds.includes(kind));
    return fitting.slice(
        Math.max(
            0,
            fitting.findLastIndex(act => act.doneAt),
        ),
    );
};

const decisionsOn = order => standing(order, ["submit", "reopen", "remove"]);

const mayBe = (order, kind) =>
    decisionsOn(order).some(act => act.kind === kind);

const surelyWas = (order, kind) =>
    decisionsOn(order).some(act => act.kind === kind && act.doneAt);

const checkPlaced = (order, { placed, draft, slipNameOf }) => {
    assert.equal(placed.id, order.id, "placed under another id");
    assert.equal(placed.dealerId, `${order.userId}Co`, "sent as someone else");

    const submits = decisionsOn(order);
    const submit = submits.find(
        ({ kind, form }) =>
            kind === "submit" && form.remarks === placed.remarks,
    );
    assert.ok(submit, "placed, but not as the dealer last left it");
    assert.deepEqual(
        placed.payments.map(({ slipUrl }) => slipUrl && slipNameOf(slipUrl)),
        submits
            .findLast(({ form }) => form.remarks === placed.remarks)
            .form.payments.map(({ slipLocalPath }) => slipLocalPath),
        "placed without its own slips",
    );
    assert.ok(!draft, "placed, and a draft as well");
};

const checkDraft = (order, draft) => {
    assert.equal(draft.status, "draft", "left in the queue");
    assert.ok(!surelyWas(order, "remove"), "back after it was deleted");
    assert.ok(
        standing(order, ["save", "submit"]).some(
            ({ form }) => form.remarks === draft.form.remarks,
        ),
        "a saved edit was lost",
    );
    if (surelyWas(order, "submit") && !mayBe(order, "reopen")) {
        assert.ok(draft.returned, "returned without a reason");
    }
    if (draft.returned) {
        assert.ok(
            order.reasonAt || order.hasLostSlip,
            "returned for a false reason",
        );
        assert.notEqual(
            draft.returned.code,
            "orderIdTaken",
            "returned though the server holds it",
        );
    }
};

const waitingSince = (order, time) => {
    const last = order.acts.findLast(
        ({ kind, askedAt }) => kind !== "save" && askedAt < time,
    );
    const isSettled =
        order.acceptedAt <= time || order.reasonAt > last?.askedAt;
    const isExcused = order.hasLostSlip || order.mayLoseTurn;
    return last?.kind === "submit" && !isSettled && !isExcused
        ? last.doneAt
        : undefined;
};

const checkTurn = (order, others) => {
    const submit = order.acts.findLast(
        ({ kind, askedAt }) => kind === "submit" && askedAt < order.acceptedAt,
    );
    for (const other of others.filter(
        ({ userId }) => userId === order.userId,
    )) {
        assert.ok(
            !(waitingSince(other, order.acceptedAt) < submit.askedAt),
            `placed before ${other.id}`,
        );
    }
};

// The disk is looked at after every event, and has seldom changed.
const parsedByKey = new Map();
const parseEntry = ([key, text]) => {
    if (parsedByKey.get(key)?.text !== text) {
        parsedByKey.set(key, { text, ...JSON.parse(text) });
    }
    return parsedByKey.get(key).value;
};

/** Holds at every moment: on screen, and in what a kill would leave on disk. */
export const checkMoment = ({ device }, ledger, account) => {
    const shown = account?.drafts.getState().drafts ?? [];
    const stored = [...device.storage.entriesOf("drafts")].map(parseEntry);
    const slipFiles = device.slipFiles.names();

    for (const { id } of shown) {
        assert.equal(
            ledger.orders.get(id).userId,
            account.userId,
            "shown to someone else",
        );
    }
    for (const { id, attempted, form } of [...shown, ...stored]) {
        const { acceptedAt, hasLostSlip } = ledger.orders.get(id);
        assert.ok(attempted || !acceptedAt, "editable though placed");
        for (const { slipLocalPath: name } of form.payments) {
            assert.ok(
                !name || hasLostSlip || slipFiles.includes(name),
                "a draft's slip was deleted",
            );
        }
    }
};

/** Holds once all is calm. Gives how each order ended. */
export const checkPromises = ({ api }, ledger, drafts) => {
    const { orders: onServer, slips } = api.backOffice.dump();
    const orders = [...ledger.orders.values()];
    const slipNameOf = url =>
        Buffer.from(slips.find(({ id }) => url.endsWith(id)).bytes).toString();

    return orders.map(order => {
        const [placed, ...doubles] = onServer.filter(({ remarks }) =>
            remarks.startsWith(`${order.id}/`),
        );
        const draft = drafts.find(({ id }) => id === order.id);
        assert.equal(doubles.length, 0, "placed twice");
        if (draft) {
            checkDraft(order, draft);
        }
        if (placed) {
            checkPlaced(order, { placed, draft, slipNameOf });
            checkTurn(order, orders);
            return "placed";
        }
        if (draft) {
            return draft.returned ? "returned" : "draft";
        }
        if (mayBe(order, "remove")) {
            return "deleted";
        }
        assert.ok(!order.acts.some(({ doneAt }) => doneAt), "lost");
        return "neverSaved";
    });
};
