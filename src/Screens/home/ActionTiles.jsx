import { useNavigation } from "@react-navigation/native";

import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import Icon from "../../Components/Icon";
import { themedStyles } from "../../Components/theme";
import Touchable from "../../Components/Touchable";
import { useWords } from "../../Components/words";
import { centred, corner, space } from "../../Config/layout";

const TILES = [
    {
        screen: "Orders",
        titleKey: "orders.title",
        icon: "format-list-bulleted",
    },
    { screen: "Profile", titleKey: "profile.title", icon: "account-outline" },
    { screen: "Settings", titleKey: "settings.title", icon: "cog-outline" },
];

const ActionTiles = () => {
    const styles = useStyles();
    const { t } = useWords();
    const navigation = useNavigation();
    return (
        <Card style={styles.panel}>
            {TILES.map(({ screen, titleKey, icon }) => (
                <Touchable
                    key={screen}
                    onPress={() => navigation.navigate(screen)}
                    style={styles.tile}
                >
                    <Icon name={icon} tone="primary" size={24} />
                    <AppText variant="tag">{t(titleKey)}</AppText>
                </Touchable>
            ))}
        </Card>
    );
};

const useStyles = themedStyles(colours => ({
    panel: { flexDirection: "row", gap: space.sm, padding: space.sm },
    tile: {
        ...centred,
        flex: 1,
        paddingVertical: space.sm,
        borderRadius: corner.card,
        backgroundColor: colours.tints.primary,
    },
}));

export default ActionTiles;
