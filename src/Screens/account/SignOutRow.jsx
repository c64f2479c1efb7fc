import { useState } from "react";

import Dialog from "../../Components/Dialog";
import MenuRow from "../../Components/MenuRow";
import {
    useServices,
    useUnsentCount,
    useUser,
} from "../../Components/services";
import { useWords } from "../../Components/words";

const SignOutRow = () => {
    const { t } = useWords();
    const { signOut } = useServices().session.getState();
    const count = useUnsentCount();
    const [isAsking, setIsAsking] = useState(false);
    return (
        <>
            <MenuRow
                icon="logout"
                tone="danger"
                title={t("settings.signOut")}
                caption={useUser().employeeId}
                onPress={() => setIsAsking(true)}
            />
            {isAsking && (
                <Dialog
                    title={t("settings.signOutAsk")}
                    message={t(
                        count > 0
                            ? "settings.unsentKept"
                            : "settings.signOutHint",
                        { count },
                    )}
                    action={{
                        title: t("settings.signOut"),
                        tone: "danger",
                        onPress: signOut,
                    }}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </>
    );
};

export default SignOutRow;
