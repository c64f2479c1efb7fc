import { useState } from "react";

import PickerSheet from "./PickerSheet";
import Selector from "./Selector";

/** One choice among `options`, each `{ id, title, caption, code }`, from a sheet. */
const Picker = ({
    label,
    placeholder,
    options,
    value,
    onChange,
    startsOpen = false,
    ...props
}) => {
    const [isOpen, setIsOpen] = useState(startsOpen);
    const chosen = value
        ? options.find(option => option.id === value)
        : undefined;
    return (
        <>
            <Selector
                label={label}
                title={chosen?.title ?? placeholder}
                caption={chosen?.caption}
                isChosen={Boolean(chosen)}
                onPress={() => setIsOpen(true)}
                {...props}
            />
            {isOpen && (
                <PickerSheet
                    title={label}
                    options={options}
                    value={value}
                    onChoose={id => {
                        setIsOpen(false);
                        onChange(id);
                    }}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
};

export default Picker;
