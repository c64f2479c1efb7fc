import { View } from "react-native";

import AppText from "../../Components/AppText";
import { useUser } from "../../Components/services";
import { themedStyles } from "../../Components/theme";
import { useWords } from "../../Components/words";
import { space } from "../../Config/layout";
import { useRoleLine } from "../account/useRoleLine";

const Greeting = () => {
    const styles = useStyles();
    const { t } = useWords();
    const { name } = useUser();
    return (
        <View style={styles.bar}>
            <AppText role="heading" variant="title" tone="onHeader">
                {t("home.greeting", { name })}
            </AppText>
            <AppText variant="caption" tone="onHeaderHint">
                {useRoleLine()}
            </AppText>
        </View>
    );
};

const useStyles = themedStyles(colours => ({
    bar: {
        paddingHorizontal: space.md,
        paddingVertical: space.smd,
        backgroundColor: colours.header,
    },
}));

export default Greeting;
