import NetInfo from "@react-native-community/netinfo";

// By default NetInfo polls Google, and data may go to the company's server only.
NetInfo.configure({ reachabilityShouldRun: () => false });

const subscribe = listener => {
    let wasOnline;
    // NetInfo also reports changes of signal strength and of network type.
    return NetInfo.addEventListener(({ isConnected }) => {
        // Unknown counts as online, so that a request gets to find out.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
            wasOnline = isOnline;
            listener(isOnline);
        }
    });
};

export const network = { subscribe, refresh: NetInfo.refresh };
