import { StyleSheet } from "react-native";

import { row, space, TOUCH_SIZE } from "../Config/layout";
import Captioned from "./Captioned";
import Icon from "./Icon";
import TintedIcon from "./TintedIcon";
import Touchable from "./Touchable";

const MenuRow = ({ icon, tone, title, caption, trailing, style, ...props }) => (
    <Touchable style={[styles.row, style]} {...props}>
        <TintedIcon name={icon} tone={tone} />
        <Captioned title={title} caption={caption} style={styles.words} />
        {trailing ?? <Icon name="chevron-right" />}
    </Touchable>
);

const styles = StyleSheet.create({
    row: { ...row, gap: space.smd, minHeight: TOUCH_SIZE },
    words: { flex: 1 },
});

export default MenuRow;
