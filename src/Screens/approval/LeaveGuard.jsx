import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import Dialog from "../../Components/Dialog";
import { useWords } from "../../Components/words";

/** Asks before the screen is left with edits that are not saved. */
const LeaveGuard = ({ isGuarding }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    const [leaving, setLeaving] = useState(null);
    usePreventRemove(isGuarding, ({ data }) => setLeaving(data.action));

    return (
        leaving && (
            <Dialog
                title={t("approval.leaveAsk")}
                message={t("approval.leaveHint")}
                closeTitle={t("approval.stay")}
                action={{
                    title: t("approval.discard"),
                    tone: "danger",
                    onPress: () => navigation.dispatch(leaving),
                }}
                onClose={() => setLeaving(null)}
            />
        )
    );
};

export default LeaveGuard;
