import { useState } from "react";

import { findReasonFaults } from "../../../rules/decisions";
import Dialog from "../../Components/Dialog";
import TextField from "../../Components/TextField";
import { useWords } from "../../Components/words";

const CancelDialog = ({ order, request, onClose }) => {
    const { t, faultText, errorText } = useWords();
    const [reason, setReason] = useState("");
    const [hasTried, setHasTried] = useState(false);
    const [fault] = findReasonFaults(reason);

    const cancel = () => {
        setHasTried(true);
        if (!fault) {
            request.mutate({ action: "cancel", reason });
        }
    };

    return (
        <Dialog
            title={t("approval.cancelAsk", { number: order.number })}
            closeTitle={t("approval.keepOrder")}
            action={{
                title: t("approval.cancelOrder"),
                tone: "danger",
                isBusy: request.isPending,
                onPress: cancel,
            }}
            onClose={onClose}
        >
            <TextField
                autoFocus
                multiline
                isRequired
                label={t("approval.reason")}
                value={reason}
                onChangeText={setReason}
                error={
                    hasTried &&
                    (faultText(fault) ??
                        (request.error && errorText(request.error)))
                }
            />
        </Dialog>
    );
};

export default CancelDialog;
