import { ActivityIndicator, StyleSheet, View } from "react-native";

import { centred, space } from "../Config/layout";
import AppText from "./AppText";
import { useTheme } from "./theme";
import { useWords } from "./words";

const Loading = ({ title }) => {
    const { t } = useWords();
    return (
        <View style={styles.loading}>
            <ActivityIndicator
                size="large"
                color={useTheme().colours.primary}
            />
            <AppText tone="hint" style={styles.text}>
                {title ?? t("common.loading")}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    loading: { ...centred, flexGrow: 1, gap: space.md, padding: space.xl },
    text: { textAlign: "center" },
});

export default Loading;
