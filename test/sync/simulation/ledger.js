// What the dealers did and the server answered, written down apart from the app.

export const createLedger = () => {
    const orders = new Map();
    let clock = 0;

    const open = (id, userId) => {
        orders.set(id, { id, userId, acts: [] });
    };

    /** An act whose `result` is never true may have happened, or may not. */
    const act = (id, kind, form, result) => {
        const entry = { kind, form, askedAt: ++clock };
        orders.get(id).acts.push(entry);
        const confirm = isDone => {
            entry.doneAt = isDone === false ? undefined : ++clock;
        };
        result.then(confirm, () => {});
    };

    /** Notes that the app now has a true reason to return this order. */
    const giveReason = order => {
        order.reasonAt = ++clock;
    };

    const watchPost = ({ id }) => {
        const order = orders.get(id);
        const onAccepted = () => {
            if (order && !order.acceptedAt) {
                order.acceptedAt = ++clock;
            }
        };
        const onRefused = ({ status }) => {
            // Every order here is well formed, so a 400 is a post cut short.
            if (order && ![400, 401].includes(status)) {
                giveReason(order);
            }
        };
        return [onAccepted, onRefused];
    };

    const watchUpload = file => [
        null,
        ({ status }) => status !== 401 && giveReason(orderOfSlip(file.name)),
    ];

    const orderOfSlip = name => orders.get(name.split("/")[0]);

    const watch = (operation, body) => {
        const handlers = { placeOrder: watchPost, uploadSlip: watchUpload }[
            operation
        ]?.(body);
        return answer => {
            if (handlers) {
                answer.then(...handlers);
            }
            return answer;
        };
    };

    return {
        orders,
        open,
        act,
        watch,
        // An order that cannot be read holds up no other, so it may lose its turn.
        failRead: () =>
            orders.forEach(order => {
                order.mayLoseTurn = true;
            }),
        loseSlip: name => {
            orderOfSlip(name).hasLostSlip = true;
        },
    };
};
