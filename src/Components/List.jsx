import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "../Config/layout";

// Anchoring to a row would hide the rows that a new filter puts above it.
const NO_ANCHORING = { disabled: true };

const idOf = item => item.id;

const Gap = () => <View style={styles.gap} />;

// A layout event can outlive its row's index, and FlashList throws if that index is gone.
const Cell = ({ onLayout, ...props }) => {
    const latest = useRef(onLayout);
    useLayoutEffect(() => {
        latest.current = onLayout;
    });
    return <View onLayout={event => latest.current(event)} {...props} />;
};

/** Rows are recycled, so they must hold no state of their own. */
const List = props => (
    <FlashList
        keyExtractor={idOf}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_ANCHORING}
        CellRendererComponent={Cell}
        ItemSeparatorComponent={Gap}
        contentContainerStyle={styles.content}
        {...props}
    />
);

const styles = StyleSheet.create({
    content: { paddingHorizontal: space.md, paddingBottom: space.md },
    gap: { height: space.sm },
});

export default List;
