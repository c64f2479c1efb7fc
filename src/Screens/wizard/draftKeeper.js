import { isBlankPayment } from "../order-form/payments/paymentActions";

const isEmpty = form =>
    form.lines.length === 0 &&
    form.payments.every(isBlankPayment) &&
    !form.loadingInstructions &&
    !form.remarks;

/**
 * Saves the open wizard one way into its draft, from its first change on. A draft
 * still marked `isOpen` at the next start was being edited when the app was killed.
 */
export const createDraftKeeper = (drafts, { id, createdAt, form, wizard }) => {
    const { save, submit, remove } = drafts.getState();
    const draft = { id, createdAt, form, wizard: { ...wizard, isOpen: true } };
    const isSaved = () =>
        drafts.getState().drafts.some(saved => saved.id === id);
    const keep = () => draft.wizard.isOpen && save(draft);

    return {
        keep,

        /** Takes the form's first values, which alone are no reason to keep a draft. */
        resume: values => {
            draft.form = values;
            if (isSaved()) {
                keep();
            }
        },

        keepForm: values => {
            draft.form = values;
            keep();
        },

        keepPlace: place => {
            Object.assign(draft.wizard, place);
            keep();
        },

        close: () => {
            if (draft.wizard.isOpen && isSaved()) {
                draft.wizard.isOpen = false;
                return isEmpty(draft.form) ? remove(id) : save(draft);
            }
        },

        submit: async () => {
            draft.wizard.isOpen = false;
            try {
                await save(draft);
                await submit(id);
            } catch (error) {
                draft.wizard.isOpen = true;
                throw error;
            }
        },
    };
};
