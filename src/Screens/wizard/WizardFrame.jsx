import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";

import { openFromHome } from "../../Components/openFromHome";
import Screen from "../../Components/Screen";
import { useHaptics } from "../../Components/services";
import TitleBar from "../../Components/TitleBar";
import { useWords } from "../../Components/words";
import { useOrderFormContext } from "../order-form/orderFormContext";
import SectionBar from "../order-form/SectionBar";
import LinesSheet from "./LinesSheet";
import { useStepStack } from "./useStepStack";
import { WizardContext } from "./wizardContext";
import WizardFooter from "./WizardFooter";

/** All that stays on screen while the steps change inside it. */
const WizardFrame = ({ showsLinesFirst, children, ...props }) => {
    const { draft, keeper } = props;
    const { t } = useWords();
    const navigation = useNavigation();
    const playHaptic = useHaptics();
    const { checks } = useOrderFormContext();
    const { step, steps, reachedCount, goTo } = useStepStack(props);
    const [showsLines, setShowsLines] = useState(showsLinesFirst);
    const [isSubmitting, setIsSubmitting] = useState(false);
    const [blockedCount, setBlockedCount] = useState(0);

    const submit = async () => {
        if (checks.getState().faults.length > 0) {
            playHaptic("error");
            setBlockedCount(blockedCount + 1);
            return;
        }
        setIsSubmitting(true);
        try {
            await keeper.submit();
            openFromHome(navigation, {
                name: "Confirmation",
                params: { draftId: draft.id },
            });
        } catch {
            // Nothing was queued, and the screen's alert says that the phone could not save.
            playHaptic("error");
            setIsSubmitting(false);
        }
    };

    const wizard = useMemo(
        () => ({
            draftId: draft.id,
            blockedCount,
            goTo,
            // Without a Delivery step, its one field is on Review itself.
            goToFault: section =>
                section === "products"
                    ? setShowsLines(true)
                    : steps.includes(section) && goTo(section),
        }),
        [draft.id, blockedCount, steps, goTo],
    );

    const header = (
        <>
            <TitleBar
                title={t(`sections.${step}`)}
                caption={t("wizard.step", {
                    context: step,
                    number: steps.indexOf(step) + 1,
                    total: steps.indexOf("review"),
                })}
                leaveIcon="close"
                leaveLabel={t("wizard.leave")}
            />
            <SectionBar
                sections={steps}
                current={step}
                openCount={reachedCount}
                onOpen={goTo}
            />
        </>
    );
    const footer = (
        <WizardFooter
            step={step}
            steps={steps}
            isSubmitting={isSubmitting}
            onGoTo={goTo}
            onShowLines={() => setShowsLines(true)}
            onSubmit={submit}
        />
    );

    return (
        <WizardContext value={wizard}>
            <Screen header={header} footer={footer} draftId={draft.id}>
                {children}
                {showsLines && (
                    <LinesSheet onClose={() => setShowsLines(false)} />
                )}
            </Screen>
        </WizardContext>
    );
};

export default WizardFrame;
