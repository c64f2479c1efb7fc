import { CommonActions } from "@react-navigation/native";
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from "react";
import { Keyboard } from "react-native";

import { useChecks, useOrderFormContext } from "../order-form/orderFormContext";
import { sectionOf } from "../order-form/sections";
import { comesAfter, stepsFor, stepsUpTo } from "./steps";

/** Keeps the stack at the steps up to the current one, so that Back is always one step back. */
export const useStepStack = ({ stack, dispatch, draft, keeper }) => {
    const { checks, paymentActions, lineActions } = useOrderFormContext();
    const hasLines = useChecks(state => state.order.lines.length > 0);
    const step = stack.routes[stack.index].name;
    const [reached, setReached] = useState(draft.wizard.reached);
    if (comesAfter(step, reached)) {
        setReached(step);
    }

    const goTo = useCallback(
        target => {
            Keyboard.dismiss();
            const { payments } = checks.getState().order;
            if (target === "payment" && payments.length === 0) {
                paymentActions.add();
            }
            dispatch(state => {
                const routes = stepsUpTo(target, hasLines).map(
                    name =>
                        state.routes.find(route => route.name === name) ?? {
                            name,
                        },
                );
                return CommonActions.reset({
                    ...state,
                    index: routes.length - 1,
                    routes,
                });
            });
        },
        [dispatch, hasLines, checks, paymentActions],
    );

    // The hardware button changes the step too, so this follows the stack and not `goTo`.
    const lastStep = useRef(step);
    useLayoutEffect(() => {
        if (lastStep.current === step) {
            return;
        }
        lastStep.current = step;
        if (comesAfter(step, "payment")) {
            paymentActions.dropBlanks();
        }
        lineActions.forgetRemoval();
        checks.getState().reveal(fault => comesAfter(step, sectionOf(fault)));

        keeper.keepPlace({ step, reached });
    }, [step, reached, checks, paymentActions, lineActions, keeper]);

    // Delivery leaves the bar only once the dealer has gone on without products.
    const showsDelivery = hasLines || !comesAfter(reached, "products");
    return {
        step,
        steps: useMemo(() => stepsFor(showsDelivery), [showsDelivery]),
        reachedCount: stepsUpTo(reached, hasLines).length,
        goTo,
    };
};
