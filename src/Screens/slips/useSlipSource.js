import { useEffect, useState } from "react";

import { useServices } from "../../Components/services";

export const hasSlip = ({ slipUrl, slipLocalPath }) =>
    Boolean(slipUrl || slipLocalPath);

/** An image source, from the phone's own file while there is one. Undefined at first, and null if the slip is gone. */
export const useSlipSource = ({ slipUrl, slipLocalPath }) => {
    const { device, account } = useServices();
    const [source, setSource] = useState();

    useEffect(() => {
        let isCurrent = true;
        const find = async () =>
            slipLocalPath && (await device.slipFiles.exists(slipLocalPath))
                ? { uri: await device.slipFiles.uriOf(slipLocalPath) }
                : slipUrl && account.client.slipSource(slipUrl);
        find().then(found => isCurrent && setSource(found));
        return () => {
            isCurrent = false;
        };
    }, [device, account, slipUrl, slipLocalPath]);

    return source;
};
