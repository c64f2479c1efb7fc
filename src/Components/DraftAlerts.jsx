import { memo } from "react";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useStore } from "zustand";

import { isReturned } from "../Config/statuses";
import Notice from "./Notice";
import { openFromHome } from "./openFromHome";
import { useDrafts, useServices, useUser } from "./services";
import { useWords } from "./words";

const hasFailed = state => state.saveFailed;

const useWriteFailed = () => {
    const { prefs, session, account } = useServices();
    return [
        useDrafts(state => state.writeFailed),
        useStore(prefs, hasFailed),
        useStore(session, hasFailed),
        useStore(account.reference, hasFailed),
        useStore(account.history, hasFailed),
        useStore(account.habits, hasFailed),
    ].some(Boolean);
};

/** What a dealer must hear of wherever they are: a failed save, or an order that came back. */
const DraftAlerts = ({ shownDraftId, isCramped }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    const isListed = useRoute().name === "Unsent";
    const isDealer = useUser().role === "dealer";
    const writeFailed = useWriteFailed();
    const count = useDrafts(
        ({ drafts }) =>
            drafts.filter(
                draft => isReturned(draft) && draft.id !== shownDraftId,
            ).length,
    );
    // This closes an open wizard, so that no draft is ever open twice.
    const openUnsent = () => openFromHome(navigation, { name: "Unsent" });

    return (
        <>
            {writeFailed && (
                <Notice
                    isStrip
                    tone="danger"
                    title={t("storage.failed")}
                    hint={t("storage.failedHint")}
                />
            )}
            {isDealer && count > 0 && !isListed && !isCramped && (
                <Notice
                    isStrip
                    tone="danger"
                    title={t("unsent.cameBack", { count })}
                    onPress={openUnsent}
                />
            )}
        </>
    );
};

export default memo(DraftAlerts);
