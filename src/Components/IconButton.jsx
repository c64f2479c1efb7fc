import { StyleSheet } from "react-native";

import { centred, corner, TOUCH_SIZE } from "../Config/layout";
import Icon from "./Icon";
import { useTheme } from "./theme";
import Touchable from "./Touchable";

const IconButton = ({
    icon,
    tone = "hint",
    isTinted = false,
    style,
    ...props
}) => {
    const tint = { backgroundColor: useTheme().colours.tints[tone] };
    return (
        <Touchable style={[styles.circle, isTinted && tint, style]} {...props}>
            <Icon name={icon} size={24} tone={tone} />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    circle: {
        ...centred,
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        borderRadius: corner.pill,
    },
});

export default IconButton;
