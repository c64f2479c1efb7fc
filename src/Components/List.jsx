import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { space } from "../Config/layout";

// Anchoring to a row would hide the rows that a new filter puts above it.
const NO_ANCHORING = { disabled: true };

const idOf = item => item.id;

const Gap = () => <View style={styles.gap} />;

/** Rows are recycled, so they must hold no state of their own. */
const List = props => (
    <FlashList
        keyExtractor={idOf}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_ANCHORING}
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
