import { useStore } from "zustand";

import Button from "../../../Components/Button";
import Notice from "../../../Components/Notice";
import { useWords } from "../../../Components/words";
import { useOrderFormContext } from "../orderFormContext";

const UndoBar = () => {
    const { t } = useWords();
    const { lineActions } = useOrderFormContext();
    const removal = useStore(lineActions.lastRemoval);
    return (
        removal && (
            <Notice
                isStrip
                icon="trash-can-outline"
                title={t("lines.removed", { code: removal.line.code })}
            >
                <Button
                    look="outlined"
                    title={t("lines.undo")}
                    onPress={lineActions.undoRemoval}
                />
            </Notice>
        )
    );
};

export default UndoBar;
