import { Image } from "expo-image";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import logo from "../../../assets/images/logo.png";
import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import FormScroll from "../../Components/FormScroll";
import { useServices } from "../../Components/services";
import { useTheme } from "../../Components/theme";
import { useWords } from "../../Components/words";
import { centred, space } from "../../Config/layout";
import LanguageChips from "../account/LanguageChips";
import SignInForm from "./SignInForm";

const SignInScreen = () => {
    const { t } = useWords();
    const { colours } = useTheme();
    const { Gradient } = useServices().device;
    return (
        <Gradient colors={colours.gradient} style={styles.fill}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <SafeAreaView style={styles.fill}>
                    <FormScroll contentContainerStyle={styles.page}>
                        <Card style={styles.card}>
                            <View style={centred}>
                                <Image
                                    source={logo}
                                    alt=""
                                    style={styles.logo}
                                />
                                <AppText
                                    role="heading"
                                    variant="display"
                                    tone="primary"
                                >
                                    {t("signIn.name")}
                                </AppText>
                                <AppText tone="hint" style={styles.tagline}>
                                    {t("signIn.tagline")}
                                </AppText>
                            </View>
                            <SignInForm />
                            <View style={centred}>
                                <LanguageChips />
                            </View>
                        </Card>
                    </FormScroll>
                </SafeAreaView>
            </KeyboardAvoidingView>
        </Gradient>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    page: { ...centred, flexGrow: 1 },
    card: {
        width: "100%",
        maxWidth: 380,
        gap: space.md,
        paddingHorizontal: space.md + space.xs,
        paddingTop: space.lg,
    },
    logo: { width: 72, height: 72, marginBottom: space.sm },
    tagline: { textAlign: "center" },
});

export default SignInScreen;
