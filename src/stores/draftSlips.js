/** `patchOf(payment, at)` gives what changes in a payment, if anything does. */
export const patchPayments = (draft, patchOf) => ({
    ...draft,
    form: {
        ...draft.form,
        payments: draft.form.payments.map((payment, at) => ({
            ...payment,
            ...patchOf(payment, at),
        })),
    },
});

/** A URL belongs to the file that was uploaded, so a replaced slip has none. */
export const withUploadsOf = (earlier, draft) =>
    patchPayments(draft, ({ slipLocalPath }) => {
        const uploaded = earlier?.form.payments.find(
            payment => payment.slipLocalPath === slipLocalPath,
        );
        return slipLocalPath ? { slipUrl: uploaded?.slipUrl ?? null } : null;
    });

const slipNamesOf = ({ form }) =>
    form.payments.flatMap(({ slipLocalPath }) => slipLocalPath || []);

/**
 * Deletes only files that it has seen a draft name, so those of an unreadable
 * draft or of another user are safe.
 */
export const createSlipSweeper = slipFiles => {
    const seen = new Set();
    return {
        note: draft => slipNamesOf(draft).forEach(name => seen.add(name)),
        // A file that could not be deleted is tried again by the next sweep.
        sweep: drafts => {
            const named = new Set(drafts.flatMap(slipNamesOf));
            return Promise.allSettled(
                [...seen]
                    .filter(name => !named.has(name))
                    .map(async name => {
                        await slipFiles.remove(name);
                        seen.delete(name);
                    }),
            );
        },
    };
};
