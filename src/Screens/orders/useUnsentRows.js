import { useMemo } from "react";

import { orderOfForm } from "../../../rules/orderForm";
import { findById } from "../../../rules/reference";
import { totalsOf } from "../../../rules/totals";
import { useDrafts, useReference, useSender } from "../../Components/services";
import { useWords } from "../../Components/words";
import { shownStatusOf } from "../../Config/statuses";

/** Tells a dealer's own orders apart, which the dealer's name would not. */
export const contentsCaption = ({ locationName, lines }, t) =>
    [
        locationName,
        t(lines.length > 0 ? "products.count" : "wizard.paymentOnly", {
            count: lines.length,
        }),
    ]
        .filter(Boolean)
        .join(" · ");

/** The user's drafts and queued orders as rows of an order list, newest first. */
export const useUnsentRows = () => {
    const { t } = useWords();
    const drafts = useDrafts(state => state.drafts);
    const sendingId = useSender(state => state.sendingId);
    const locations = useReference(state => state.data.locations);

    return useMemo(() => {
        const rowOf = draft => ({
            draft,
            id: draft.id,
            createdAt: draft.createdAt,
            status: draft.status,
            shownStatus: shownStatusOf(draft, sendingId),
            caption: contentsCaption(
                {
                    ...draft.form,
                    locationName: findById(locations, draft.form.locationId)
                        ?.name,
                },
                t,
            ),
            ...totalsOf(orderOfForm(draft.form)),
        });
        return drafts.map(rowOf).reverse();
    }, [drafts, sendingId, locations, t]);
};
