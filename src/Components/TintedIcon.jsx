import { View } from "react-native";

import { centred, corner } from "../Config/layout";
import Icon from "./Icon";
import { useTheme } from "./theme";

const TintedIcon = ({ name, tone = "primary", size = 36, isRound = false }) => {
    const shape = {
        width: size,
        height: size,
        borderRadius: isRound ? corner.pill : corner.field,
        backgroundColor: useTheme().colours.tints[tone],
    };
    return (
        <View style={[centred, shape]}>
            <Icon name={name} tone={tone} size={Math.round(size * 0.55)} />
        </View>
    );
};

export default TintedIcon;
