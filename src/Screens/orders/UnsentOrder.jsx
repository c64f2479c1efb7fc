import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import Dialog from "../../Components/Dialog";
import IconButton from "../../Components/IconButton";
import { useAccount, useIsOnline, useSender } from "../../Components/services";
import { useWords } from "../../Components/words";
import { row, space } from "../../Config/layout";
import { wizardRoute } from "../wizard/wizardRoute";
import OrderRow from "./OrderRow";
import { returnReason } from "./returnReason";
import SendNowButton from "./SendNowButton";

const useWhyUnsent = ({ draft, shownStatus }) => {
    const words = useWords();
    const isOnline = useIsOnline();
    const isStalled = useSender(state => state.isStalled);
    if (shownStatus === "returned") {
        return returnReason(draft.returned, draft.form.lines, words);
    }
    if (shownStatus !== "queued") {
        return null;
    }
    const waitKey =
        isOnline && isStalled ? "unsent.stalled" : "confirmation.queuedHint";
    return words.t(draft.attempted ? "unsent.locked" : waitKey);
};

const UnsentOrder = ({ order }) => {
    const { draft, shownStatus } = order;
    const { t } = useWords();
    const navigation = useNavigation();
    const { drafts } = useAccount();
    const why = useWhyUnsent(order);
    const [isDeleting, setIsDeleting] = useState(false);
    const isReturned = shownStatus === "returned";

    // If either is refused, the sender got there first, and the row then says so.
    const edit = async () => {
        if (await drafts.getState().reopen(draft.id)) {
            const { name, params } = wizardRoute(
                drafts.getState().drafts.find(({ id }) => id === draft.id),
            );
            navigation.navigate(name, params);
        }
    };
    const remove = () => {
        setIsDeleting(false);
        drafts.getState().remove(draft.id);
    };

    return (
        <OrderRow order={order}>
            {why && (
                <AppText variant="tag" tone={isReturned ? "danger" : "warning"}>
                    {why}
                </AppText>
            )}
            <View style={styles.buttons}>
                {!draft.attempted && (
                    <>
                        <IconButton
                            isTinted
                            tone="danger"
                            icon="trash-can-outline"
                            label={t("unsent.delete")}
                            onPress={() => setIsDeleting(true)}
                        />
                        <Button
                            look={isReturned ? "filled" : "outlined"}
                            title={t(isReturned ? "unsent.fix" : "unsent.edit")}
                            onPress={edit}
                            style={styles.button}
                        />
                    </>
                )}
                {draft.status === "queued" && (
                    <SendNowButton draftId={draft.id} style={styles.button} />
                )}
            </View>
            {isDeleting && (
                <Dialog
                    title={t("unsent.deleteAsk")}
                    message={t("unsent.deleteHint")}
                    closeTitle={t("common.keep")}
                    action={{
                        title: t("unsent.delete"),
                        tone: "danger",
                        onPress: remove,
                    }}
                    onClose={() => setIsDeleting(false)}
                />
            )}
        </OrderRow>
    );
};

const styles = StyleSheet.create({
    buttons: { ...row, flexWrap: "wrap", gap: space.sm },
    button: { flexGrow: 1 },
});

export default UnsentOrder;
