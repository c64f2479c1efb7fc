import { View } from "react-native";

import AppText from "./AppText";

/** A label above its value. With no value, nothing. */
const Fact = ({ label, children }) =>
    children ? (
        <View>
            <AppText variant="caption" tone="hint">
                {label}
            </AppText>
            <AppText selectable>{children}</AppText>
        </View>
    ) : null;

export default Fact;
