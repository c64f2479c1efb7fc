import { useEffect, useState } from "react";

import Button from "./Button";

const DOUBLE_TAP_MS = 400;

/** The last button of a task. It ignores the second half of a double tap that brought it up. */
const FinalButton = ({ disabled, ...props }) => {
    const [isNew, setIsNew] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, []);
    return <Button disabled={disabled || isNew} {...props} />;
};

export default FinalButton;
