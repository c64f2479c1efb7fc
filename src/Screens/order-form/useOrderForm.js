import { useLayoutEffect, useMemo, useState } from "react";
import { useForm } from "react-hook-form";

import { useReference, useServices } from "../../Components/services";
import { allocationRowsFor } from "./allocationRows";
import { createChecks } from "./checks";
import { createPaymentActions } from "./payments/paymentActions";
import { createLineActions } from "./products/lineActions";

/**
 * An order being edited, by its dealer or by a ZI, who passes the `accepted` order.
 * `slips` says what happens around a photo: `beforePick()`, and `keep(fileName)`,
 * which gives the fields to put on the payment.
 */
export const useOrderForm = ({ initialValues, dealerId, accepted, slips }) => {
    const { device, account } = useServices();
    const reference = useReference(state => state.data);
    const context = useMemo(
        () => ({ reference, dealerId, accepted }),
        [reference, dealerId, accepted],
    );
    const role = accepted ? "zi" : "dealer";

    const [defaultValues] = useState(() => ({
        ...initialValues,
        allocations: allocationRowsFor(initialValues, context, device.newId),
    }));
    const form = useForm({ defaultValues });
    const [parts] = useState(() => {
        const checks = createChecks(defaultValues, context);
        const tools = { form, checks, role, newId: device.newId };
        return {
            ...tools,
            lineActions: createLineActions(tools),
            paymentActions: createPaymentActions(tools, account.habits),
        };
    });

    useLayoutEffect(() => {
        const rows = form.getValues("allocations");
        const offered = allocationRowsFor(
            form.getValues(),
            context,
            parts.newId,
        );
        if (JSON.stringify(offered) !== JSON.stringify(rows)) {
            form.setValue("allocations", offered);
        }
        const check = () =>
            parts.checks.getState().run(form.getValues(), context);
        check();
        return form.subscribe({ formState: { values: true }, callback: check });
    }, [form, parts, context]);

    return useMemo(() => ({ ...parts, slips }), [parts, slips]);
};
