import { StyleSheet, View } from "react-native";

import { row, space, TOUCH_SIZE } from "../Config/layout";
import AppText from "./AppText";
import Icon from "./Icon";
import TintedIcon from "./TintedIcon";
import Touchable from "./Touchable";

const MenuRow = ({ icon, tone, title, caption, trailing, style, ...props }) => (
    <Touchable style={[styles.row, style]} {...props}>
        <TintedIcon name={icon} tone={tone} />
        <View style={styles.words}>
            <AppText variant="label">{title}</AppText>
            {caption ? (
                <AppText variant="caption" tone="hint">
                    {caption}
                </AppText>
            ) : null}
        </View>
        {trailing ?? <Icon name="chevron-right" />}
    </Touchable>
);

const styles = StyleSheet.create({
    row: { ...row, gap: space.smd, minHeight: TOUCH_SIZE },
    words: { flex: 1 },
});

export default MenuRow;
