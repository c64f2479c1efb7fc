import { Image } from "expo-image";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import IconButton from "../../Components/IconButton";
import { themedStyles, useTheme } from "../../Components/theme";
import { useWords } from "../../Components/words";
import { centred, space } from "../../Config/layout";
import { useSlipSource } from "./useSlipSource";
import Zoomable from "./Zoomable";

const SlipScreen = ({ route, navigation }) => {
    const styles = useStyles();
    const { colours } = useTheme();
    const { t } = useWords();
    const { top } = useSafeAreaInsets();
    const source = useSlipSource(route.params);
    const [imagePhase, setPhase] = useState("loading");
    const phase = source === null ? "failed" : imagePhase;

    return (
        <View style={styles.page}>
            {phase === "loading" && (
                <ActivityIndicator
                    size="large"
                    color={colours.onHeader}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {phase === "failed" ? (
                <View style={styles.failure}>
                    <AppText tone="onHeader" style={styles.message}>
                        {t(source ? "slip.loadFailed" : "faults.slipMissing")}
                    </AppText>
                    {source && (
                        <Button
                            look="outlined"
                            tone="onHeader"
                            title={t("common.retry")}
                            onPress={() => setPhase("loading")}
                        />
                    )}
                </View>
            ) : (
                <Zoomable>
                    {source && (
                        <Image
                            accessible
                            accessibilityLabel={t("slip.picture")}
                            source={source}
                            cachePolicy="memory"
                            contentFit="contain"
                            allowDownscaling={false}
                            onLoad={() => setPhase("shown")}
                            onError={() => setPhase("failed")}
                            style={StyleSheet.absoluteFill}
                        />
                    )}
                </Zoomable>
            )}
            <IconButton
                icon="close"
                tone="onHeader"
                label={t("common.close")}
                onPress={navigation.goBack}
                style={[styles.close, { top: top + space.sm }]}
            />
        </View>
    );
};

const useStyles = themedStyles(colours => ({
    page: { flex: 1, backgroundColor: colours.photo },
    failure: { ...centred, flex: 1, gap: space.md, padding: space.lg },
    message: { textAlign: "center" },
    close: {
        position: "absolute",
        right: space.sm,
        backgroundColor: colours.onPhotoTint,
    },
}));

export default SlipScreen;
