import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useMemo, useState } from "react";

import CatalogueWait from "../../Components/CatalogueWait";
import Screen from "../../Components/Screen";
import { useAccount, useReference, useUser } from "../../Components/services";
import TitleBar from "../../Components/TitleBar";
import { useWords } from "../../Components/words";
import { STACK_OPTIONS } from "../../Config/navigation";
import AllocationSection from "../order-form/AllocationSection";
import DeliverySection from "../order-form/DeliverySection";
import { OrderFormContext } from "../order-form/orderFormContext";
import PaymentSection from "../order-form/payments/PaymentSection";
import { useOrderForm } from "../order-form/useOrderForm";
import { createDraftKeeper } from "./draftKeeper";
import LocationStep from "./LocationStep";
import ProductsStep from "./ProductsStep";
import ReviewStep from "./ReviewStep";
import { stepScreen } from "./stepScreen";
import WizardFrame from "./WizardFrame";

const Steps = createNativeStackNavigator();

const STEP_SCREENS = {
    location: stepScreen(LocationStep),
    products: stepScreen(ProductsStep),
    payment: stepScreen(PaymentSection),
    allocation: stepScreen(AllocationSection),
    delivery: stepScreen(DeliverySection),
    review: stepScreen(ReviewStep),
};

const STEP_OPTIONS = { ...STACK_OPTIONS, animation: "none" };

const Wizard = ({ route, navigation }) => {
    // A double tap navigates here twice, and the first draft stands.
    const [{ draft, showsLines }] = useState(route.params);
    const { drafts } = useAccount();
    const { dealerId } = useUser();
    const [keeper] = useState(() => createDraftKeeper(drafts, draft));
    const slips = useMemo(
        () => ({
            // Android may kill the app while the camera is open.
            beforePick: keeper.keep,
            keep: fileName => ({ slipLocalPath: fileName }),
        }),
        [keeper],
    );
    const orderForm = useOrderForm({
        initialValues: draft.form,
        dealerId,
        slips,
    });
    const { form } = orderForm;

    useEffect(() => {
        keeper.resume(form.getValues());
        return form.subscribe({
            formState: { values: true },
            callback: ({ values }) => keeper.keepForm(values),
        });
    }, [form, keeper]);

    useEffect(
        () => navigation.addListener("beforeRemove", keeper.close),
        [navigation, keeper],
    );

    const frame = steps => (
        <WizardFrame
            draft={draft}
            keeper={keeper}
            showsLinesFirst={showsLines}
            stack={steps.state}
            dispatch={steps.navigation.dispatch}
        >
            {steps.children}
        </WizardFrame>
    );

    return (
        <OrderFormContext value={orderForm}>
            <Steps.Navigator screenOptions={STEP_OPTIONS} layout={frame}>
                {Object.entries(STEP_SCREENS).map(([name, component]) => (
                    <Steps.Screen
                        key={name}
                        name={name}
                        component={component}
                    />
                ))}
            </Steps.Navigator>
        </OrderFormContext>
    );
};

const WizardScreen = props => {
    const { t } = useWords();
    return useReference(state => state.phase === "ready") ? (
        <Wizard {...props} />
    ) : (
        <Screen header={<TitleBar title={t("home.newOrder")} />}>
            <CatalogueWait />
        </Screen>
    );
};

export default WizardScreen;
