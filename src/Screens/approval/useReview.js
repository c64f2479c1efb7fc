import { useMutation } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useStore } from "zustand";

import { formOfOrder } from "../../../rules/orderForm";
import { ziEditOf } from "../../../rules/ziEdit";
import { useHaptics, useServices } from "../../Components/services";
import { useOrderForm } from "../order-form/useOrderForm";
import { orderKey } from "../orders/orderQueries";

// A ZI works online, so a new slip goes up at once and no file waits on the phone.
const uploadSlip = async ({ slipFiles }, client, fileName) => {
    try {
        const { url } = await client.uploadSlip(
            await slipFiles.asUpload(fileName),
        );
        return { slipUrl: url };
    } finally {
        await slipFiles.remove(fileName);
    }
};

const editTextOf = ({ order }) => JSON.stringify(ziEditOf(order));

/** A ZI's open edit of `order`, and the calls that save or decide it. */
export const useReview = (order, latest) => {
    const { device, account } = useServices();
    const { client, queryClient, reference } = account;
    const playHaptic = useHaptics();
    const { id, version } = order;

    const { mutateAsync: keep, isPending: isUploading } = useMutation({
        mutationFn: fileName => uploadSlip(device, client, fileName),
    });
    const orderForm = useOrderForm({
        initialValues: formOfOrder(order),
        dealerId: order.dealerId,
        // The same version, read later, knows today's stock.
        accepted: latest.version === version ? latest : order,
        slips: useMemo(() => ({ keep }), [keep]),
    });
    const { checks } = orderForm;
    const [savedText] = useState(() => editTextOf(checks.getState()));

    const call = ({ action, reason }) => {
        const edit = { version, ...ziEditOf(checks.getState().order) };
        return {
            save: () => client.saveOrder(id, edit),
            approve: () => client.approveOrder(id, edit),
            cancel: () => client.cancelOrder(id, { version, reason }),
        }[action]();
    };
    const request = useMutation({
        mutationFn: call,
        onSuccess: result => queryClient.setQueryData(orderKey(id), result),
        onSettled: (result, error) => {
            playHaptic(error ? "error" : "success");
            queryClient.invalidateQueries({ queryKey: ["orders"] });
            reference.getState().refresh();
        },
    });

    // After a lost reply, the order itself tells that the decision went through.
    const outcome =
        request.error?.code === "unreachable" ? latest : request.data;

    return {
        orderForm,
        request,
        decided: outcome?.decidedBy === account.userId ? outcome : null,
        isBusy: request.isPending || isUploading,
        hasEdits: useStore(checks, state => editTextOf(state) !== savedText),
        isOutdated:
            request.error?.status === 409 ||
            (latest.version > version &&
                !request.isPending &&
                !request.isSuccess),
    };
};
