import { useEffect, useState } from "react";

import { useServices } from "../../Components/services";

export const hasSlip = ({ slipUrl, slipLocalPath }) =>
    Boolean(slipUrl || slipLocalPath);

/** An image source for a slip: the phone's own file while there is one. Null at first. */
export const useSlipSource = ({ slipUrl, slipLocalPath }) => {
    const { device, account } = useServices();
    const [source, setSource] = useState(null);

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
