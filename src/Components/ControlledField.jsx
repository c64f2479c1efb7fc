import { useController } from "react-hook-form";

import { useWords } from "./words";

/** Ties a text field to a form whose errors are faults: see `formErrorsOf`. */
const ControlledField = ({ as: Input, control, name, ...props }) => {
    const { faultText } = useWords();
    const { field, fieldState } = useController({ control, name });
    return (
        <Input
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            error={faultText(fieldState.error?.fault)}
            {...props}
        />
    );
};

export const formErrorsOf = faults =>
    Object.fromEntries(
        faults.map(fault => [fault.path, { type: fault.code, fault }]),
    );

/** A react-hook-form resolver from a function that lists faults. */
export const resolverOf = findFaults => values => ({
    values,
    errors: formErrorsOf(findFaults(values)),
});

export default ControlledField;
