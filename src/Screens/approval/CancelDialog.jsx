import { useState } from "react";

import { findReasonFaults } from "../../../rules/decisions";
import DialogPanel from "../../Components/DialogPanel";
import { inOverlay } from "../../Components/inOverlay";
import TextField from "../../Components/TextField";
import { useWords } from "../../Components/words";

const CancelPanel = ({ order, request, typedReason, onClose }) => {
    const { t, faultText, errorText } = useWords();
    const [reason, setReason] = useState(typedReason.current);
    const [hasTried, setHasTried] = useState(false);
    const [fault] = findReasonFaults(reason);

    const cancel = () => {
        setHasTried(true);
        if (!fault) {
            request.mutate({ action: "cancel", reason });
        }
    };

    return (
        <DialogPanel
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
                onChangeText={text => {
                    typedReason.current = text;
                    setReason(text);
                }}
                error={
                    hasTried &&
                    (faultText(fault) ??
                        (request.error && errorText(request.error)))
                }
            />
        </DialogPanel>
    );
};

/** `typedReason` is a ref, so that closing this loses nothing. */
const CancelDialog = inOverlay(CancelPanel);

export default CancelDialog;
