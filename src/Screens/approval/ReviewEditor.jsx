import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import FinalButton from "../../Components/FinalButton";
import Screen from "../../Components/Screen";
import TitleBar from "../../Components/TitleBar";
import { useWords } from "../../Components/words";
import { space } from "../../Config/layout";
import AllocationSection from "../order-form/AllocationSection";
import DeliverySection from "../order-form/DeliverySection";
import { OrderFormContext } from "../order-form/orderFormContext";
import PaymentSection from "../order-form/payments/PaymentSection";
import SectionBar from "../order-form/SectionBar";
import CancelDialog from "./CancelDialog";
import FaultsSheet from "./FaultsSheet";
import LeaveGuard from "./LeaveGuard";
import ReviewLines from "./ReviewLines";
import ReviewNotice from "./ReviewNotice";
import { useReview } from "./useReview";

const SECTIONS = {
    products: ReviewLines,
    payment: PaymentSection,
    allocation: AllocationSection,
    delivery: DeliverySection,
};

const ReviewEditor = ({
    order,
    latest,
    wasSaved,
    section,
    onOpenSection,
    onSaved,
    onReload,
}) => {
    const { t } = useWords();
    const navigation = useNavigation();
    const { orderForm, request, decided, isBusy, hasEdits, isOutdated } =
        useReview(order, latest);
    const [overlay, setOverlay] = useState(null);
    const typedReason = useRef("");
    const closeOverlay = () => setOverlay(null);

    // An effect, so that LeaveGuard has stood down before the screen is left.
    useEffect(() => {
        if (decided) {
            const { id, number, status } = decided;
            navigation.popTo("Queue", { decided: { id, number, status } });
        }
    }, [decided, navigation]);

    const send = (action, onSuccess) => {
        Keyboard.dismiss();
        orderForm.paymentActions.dropBlanks();
        const { faults, reveal } = orderForm.checks.getState();
        if (faults.length > 0) {
            reveal(() => true);
            setOverlay("faults");
        } else {
            request.mutate({ action }, { onSuccess });
        }
    };

    const button = (action, props) => (
        <FinalButton
            title={t(`approval.${action}`)}
            isBusy={request.isPending && request.variables.action === action}
            disabled={isBusy || (action === "save" && !hasEdits)}
            style={styles.button}
            {...props}
        />
    );
    const footer = (
        <>
            {button("cancel", {
                look: "outlined",
                tone: "danger",
                onPress: () => setOverlay("cancel"),
            })}
            {button("save", {
                look: "outlined",
                onPress: () => send("save", onSaved),
            })}
            {button("approve", { onPress: () => send("approve") })}
        </>
    );
    const header = (
        <>
            <TitleBar title={order.number} caption={t(`sections.${section}`)} />
            <SectionBar
                sections={Object.keys(SECTIONS)}
                current={section}
                openCount={isBusy ? 0 : undefined}
                onOpen={onOpenSection}
            />
        </>
    );

    const Section = SECTIONS[section];
    return (
        <OrderFormContext value={orderForm}>
            <Screen header={header} footer={footer}>
                <ReviewNotice
                    isOutdated={isOutdated}
                    error={request.error}
                    isSaved={wasSaved && !hasEdits}
                    onReload={onReload}
                />
                {/* An edit made during a save would be lost with its reply. */}
                <View
                    style={styles.section}
                    pointerEvents={isBusy ? "none" : "auto"}
                >
                    <Section />
                </View>
                {overlay === "faults" && (
                    <FaultsSheet
                        onGoTo={onOpenSection}
                        onClose={closeOverlay}
                    />
                )}
                {overlay === "cancel" && (
                    <CancelDialog
                        order={order}
                        request={request}
                        typedReason={typedReason}
                        onClose={closeOverlay}
                    />
                )}
                <LeaveGuard isGuarding={hasEdits && !decided} />
            </Screen>
        </OrderFormContext>
    );
};

const styles = StyleSheet.create({
    section: { flex: 1 },
    button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});

export default ReviewEditor;
