import { View } from "react-native";
import { useStore } from "zustand";

import { useServices } from "../Components/services";
import { themedStyles } from "../Components/theme";
import SignInScreen from "../Screens/sign-in/SignInScreen";
import SignedIn from "./SignedIn";

const Root = () => {
    const styles = useStyles();
    const { phase, account } = useStore(useServices().session);
    if (phase === "starting") {
        return <View style={styles.launch} />;
    }
    return phase === "signedIn" ? (
        <SignedIn account={account} />
    ) : (
        <SignInScreen />
    );
};

const useStyles = themedStyles(colours => ({
    launch: { flex: 1, backgroundColor: colours.header },
}));

export default Root;
