import { createContext, useContext, useEffect } from "react";
import { useController } from "react-hook-form";
import { useStore } from "zustand";

import { useWords } from "../../Components/words";
import { isShown } from "./checks";

/** Holds what `useOrderForm` returns, for the sections inside it. */
export const OrderFormContext = createContext(null);

export const useOrderFormContext = () => useContext(OrderFormContext);

export const useChecks = selector =>
    useStore(useOrderFormContext().checks, selector);

/** One field of the form, as `[value, change]`. A list of rows is one field. */
export const useFormValue = name => {
    const { control } = useOrderFormContext().form;
    const { field } = useController({ name, control });
    return [field.value, field.onChange];
};

/** The props that tie a Field to the fault at `path`. */
export const useFieldFault = path => {
    const { faultText } = useWords();
    const { reveal, stopSeeking } = useOrderFormContext().checks.getState();
    const isSought = useChecks(state => state.soughtPath === path);

    // The field, being a child, has acted on it by now.
    useEffect(() => {
        if (isSought) {
            stopSeeking();
        }
    }, [isSought, stopSeeking]);

    const error = useChecks(state =>
        faultText(
            state.faults.find(
                fault => fault.path === path && isShown(fault, state),
            ),
        ),
    );
    return {
        error,
        isSought,
        onBlur: () => reveal(fault => fault.path === path),
    };
};
