import { StyleSheet, View } from "react-native";

import { row, space } from "../Config/layout";

/** Children at the two ends of a line. What does not fit moves to the next. */
const Spread = ({ style, ...props }) => (
    <View style={[styles.spread, style]} {...props} />
);

const styles = StyleSheet.create({
    spread: {
        ...row,
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: space.sm,
    },
});

export default Spread;
