import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import Icon from "../../Components/Icon";
import { themedStyles } from "../../Components/theme";
import Touchable from "../../Components/Touchable";
import { useWords } from "../../Components/words";
import { centred, corner } from "../../Config/layout";
import { useSlipSource } from "./useSlipSource";

const SlipThumbnail = slip => {
    const styles = useStyles();
    const { t } = useWords();
    const navigation = useNavigation();
    const source = useSlipSource(slip);
    return (
        <Touchable
            label={t("slip.view")}
            onPress={() => navigation.navigate("Slip", slip)}
            style={styles.frame}
        >
            <Icon name="image-outline" />
            {source && (
                <Image
                    source={source}
                    cachePolicy="memory"
                    contentFit="cover"
                    style={StyleSheet.absoluteFill}
                />
            )}
        </Touchable>
    );
};

const useStyles = themedStyles(colours => ({
    frame: {
        ...centred,
        width: 64,
        height: 64,
        overflow: "hidden",
        borderWidth: 1,
        borderRadius: corner.field,
        borderColor: colours.border,
        backgroundColor: colours.well,
    },
}));

export default SlipThumbnail;
