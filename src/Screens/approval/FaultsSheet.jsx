import { useEffect } from "react";

import FormScroll from "../../Components/FormScroll";
import Sheet from "../../Components/Sheet";
import { useWords } from "../../Components/words";
import FaultList from "../order-form/FaultList";
import { useChecks } from "../order-form/orderFormContext";

const FaultsSheet = ({ onGoTo, onClose }) => {
    const { t } = useWords();
    const faults = useChecks(state => state.faults);

    useEffect(() => {
        if (faults.length === 0) {
            onClose();
        }
    }, [faults, onClose]);

    const goTo = section => {
        onClose();
        onGoTo(section);
    };

    return (
        <Sheet
            isShort
            title={t("review.toFix", { count: faults.length })}
            onClose={onClose}
        >
            <FormScroll>
                <FaultList faults={faults} onGoTo={goTo} />
            </FormScroll>
        </Sheet>
    );
};

export default FaultsSheet;
