import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { row, space, TOUCH_SIZE } from "../Config/layout";
import AppText from "./AppText";
import IconButton from "./IconButton";
import { themedStyles } from "./theme";
import { useWords } from "./words";

const TitleBar = ({ title, caption, leaveIcon = "arrow-left", leaveLabel }) => {
    const styles = useStyles();
    const navigation = useNavigation();
    const { t } = useWords();
    return (
        <View style={styles.bar}>
            <IconButton
                icon={leaveIcon}
                tone="onHeader"
                label={leaveLabel ?? t("common.back")}
                onPress={() => navigation.pop()}
            />
            <View style={styles.words}>
                <AppText
                    role="heading"
                    variant="strong"
                    tone="onHeader"
                    style={styles.text}
                >
                    {title}
                </AppText>
                {caption && (
                    <AppText
                        variant="caption"
                        tone="onHeaderHint"
                        style={styles.text}
                    >
                        {caption}
                    </AppText>
                )}
            </View>
        </View>
    );
};

const useStyles = themedStyles(colours => ({
    bar: {
        ...row,
        minHeight: 56,
        padding: space.xs,
        paddingRight: TOUCH_SIZE + space.xs,
        backgroundColor: colours.header,
    },
    words: { flex: 1 },
    text: { textAlign: "center" },
}));

export default TitleBar;
