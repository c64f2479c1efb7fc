import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { orderOfForm } from "../../../rules/orderForm";
import { totalsOf } from "../../../rules/totals";
import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import FinalButton from "../../Components/FinalButton";
import FormScroll from "../../Components/FormScroll";
import Screen from "../../Components/Screen";
import { useDrafts, useHaptics, useSender } from "../../Components/services";
import Spread from "../../Components/Spread";
import StatusBadge from "../../Components/StatusBadge";
import TitleBar from "../../Components/TitleBar";
import { useWords } from "../../Components/words";
import { shownStatusOf, STATUS_LOOKS } from "../../Config/statuses";
import { returnReason } from "../orders/returnReason";
import SendNowButton from "../orders/SendNowButton";
import TotalsCard from "../summary/TotalsCard";
import { wizardRoute } from "./wizardRoute";

/** Follows a submitted order until the server has answered for it. */
const ConfirmationScreen = ({ route, navigation }) => {
    const { draftId } = route.params;
    const words = useWords();
    const { t } = words;
    const playHaptic = useHaptics();
    const { placed, sendingId } = useSender();
    const draft = useDrafts(({ drafts }) =>
        drafts.find(({ id }) => id === draftId),
    );
    const order = placed[draftId];
    const outcome = order ? "placed" : draft && shownStatusOf(draft, sendingId);

    useEffect(() => {
        if (outcome === "placed" || outcome === "returned") {
            playHaptic(outcome === "placed" ? "success" : "error");
        }
    }, [outcome, playHaptic]);

    if (!outcome) {
        return null;
    }

    const reopen = () => {
        const { name, params } = wizardRoute(draft);
        navigation.replace(name, params);
    };
    const action = {
        placed: {
            title: t("confirmation.view"),
            onPress: () => navigation.replace("Order", { id: draftId }),
        },
        returned: { title: t("unsent.fix"), onPress: reopen },
    }[outcome];

    const footer = (
        <>
            <Button
                look="outlined"
                title={t("home.title")}
                onPress={() => navigation.popToTop()}
                style={styles.button}
            />
            {action ? (
                <FinalButton {...action} style={styles.button} />
            ) : (
                <SendNowButton draftId={draftId} style={styles.button} />
            )}
        </>
    );

    return (
        <Screen
            header={<TitleBar title={t("confirmation.title")} />}
            footer={footer}
            draftId={draftId}
        >
            <FormScroll>
                <EmptyState
                    {...STATUS_LOOKS[order ? "approved" : outcome]}
                    title={t(`confirmation.${outcome}`)}
                    hint={
                        outcome === "returned"
                            ? returnReason(
                                  draft.returned,
                                  draft.form.lines,
                                  words,
                              )
                            : t(`confirmation.${outcome}Hint`)
                    }
                />
                <TotalsCard totals={order ?? totalsOf(orderOfForm(draft.form))}>
                    <Spread>
                        <AppText
                            variant={order ? "heading" : "label"}
                            selectable
                        >
                            {order?.number ?? t("unsent.noNumber")}
                        </AppText>
                        <StatusBadge status={order?.status ?? outcome} />
                    </Spread>
                </TotalsCard>
            </FormScroll>
        </Screen>
    );
};

const styles = StyleSheet.create({ button: { flex: 1 } });

export default ConfirmationScreen;
