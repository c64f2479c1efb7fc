import { stepsUpTo } from "./steps";

/** The route that opens a draft on its step, with the earlier steps behind it. */
export const wizardRoute = (draft, { showsLines = false } = {}) => {
    const steps = stepsUpTo(draft.wizard.step, draft.form.lines.length > 0);
    return {
        name: "Wizard",
        params: {
            draft,
            showsLines,
            state: {
                index: steps.length - 1,
                routes: steps.map(name => ({ name })),
            },
        },
    };
};
