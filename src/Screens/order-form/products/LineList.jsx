import { useCallback, useEffect, useState } from "react";

import EmptyState from "../../../Components/EmptyState";
import List from "../../../Components/List";
import { useWords } from "../../../Components/words";
import { useChecks, useOrderFormContext } from "../orderFormContext";
import { placeOf } from "../sections";
import LineRow from "./LineRow";
import QuantityDialog from "./QuantityDialog";
import UndoBar from "./UndoBar";

/** The order's own lines, to edit or remove. It opens on the line of a sought fault. */
const LineList = ({ heading }) => {
    const { t } = useWords();
    const { checks } = useOrderFormContext();
    const lines = useChecks(state => state.order.lines);
    const soughtPath = useChecks(state => state.soughtPath);
    const [openLine, setOpenLine] = useState(null);

    useEffect(() => {
        if (soughtPath?.startsWith("lines.")) {
            const { order, stopSeeking } = checks.getState();
            setOpenLine(order.lines[placeOf({ path: soughtPath }).at]);
            stopSeeking();
        }
    }, [soughtPath, checks]);

    const renderLine = useCallback(
        ({ item }) => <LineRow line={item} onEdit={setOpenLine} />,
        [],
    );

    return (
        <>
            <List
                data={lines}
                renderItem={renderLine}
                ListHeaderComponent={heading}
                ListEmptyComponent={
                    <EmptyState icon="cart-outline" title={t("lines.none")} />
                }
            />
            <UndoBar />
            {openLine && (
                <QuantityDialog
                    line={openLine}
                    onClose={() => setOpenLine(null)}
                />
            )}
        </>
    );
};

export default LineList;
