import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

/** A step is drawn when first seen, since a jump puts unseen ones on the stack too. */
export const stepScreen = Step => {
    const step = <Step />;
    const StepScreen = () => {
        const isFocused = useIsFocused();
        const [wasSeen, setWasSeen] = useState(isFocused);
        if (isFocused && !wasSeen) {
            setWasSeen(true);
        }
        return wasSeen ? step : null;
    };
    return StepScreen;
};
