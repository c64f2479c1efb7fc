import { createStore } from "zustand";

import { findFormFaults, orderOfForm } from "../../../rules/orderForm";
import { totalsOf } from "../../../rules/totals";

// A field has these on its way to being right, so they wait until it is left.
const FAULTS_OF_UNFINISHED_TYPING = [
    "required",
    "notPositive",
    "badGrouping",
    "noPayment",
    "unbalanced",
];

export const isUnfinished = fault =>
    FAULTS_OF_UNFINISHED_TYPING.includes(fault.code);

export const isShown = (fault, { revealedPaths }) =>
    !isUnfinished(fault) || revealedPaths.includes(fault.path);

const derive = (values, context) => {
    const order = orderOfForm(values);
    return {
        order,
        context,
        totals: totalsOf(order),
        faults: findFormFaults(values, context),
    };
};

/** What follows from the form's values, and which of its faults the user has been shown. */
export const createChecks = (initialValues, initialContext) =>
    createStore((set, get) => ({
        ...derive(initialValues, initialContext),
        revealedPaths: [],
        soughtPath: null,

        run: (values, context) => set(derive(values, context)),

        reveal: isRevealed =>
            set(({ faults, revealedPaths }) => ({
                revealedPaths: faults
                    .filter(
                        fault =>
                            isRevealed(fault) ||
                            revealedPaths.includes(fault.path),
                    )
                    .map(fault => fault.path),
            })),

        conceal: isConcealed =>
            set(({ revealedPaths }) => ({
                revealedPaths: revealedPaths.filter(
                    path => !isConcealed({ path }),
                ),
            })),

        /** Asks the field at this path to come into sight and show its fault. */
        seek: path => {
            get().reveal(fault => fault.path === path);
            set({ soughtPath: path });
        },

        stopSeeking: () => set({ soughtPath: null }),
    }));
