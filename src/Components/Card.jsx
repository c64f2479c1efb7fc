import { View } from "react-native";

import { cardSurface, corner, faintShadow, row, space } from "../Config/layout";
import AppText from "./AppText";
import { themedStyles } from "./theme";
import TintedIcon from "./TintedIcon";

const Card = ({ icon, title, style, children, ...props }) => {
    const styles = useStyles();
    return (
        <View style={[styles.card, style]} {...props}>
            {title && (
                <View style={styles.heading}>
                    <TintedIcon name={icon} />
                    <AppText
                        role="heading"
                        variant="strong"
                        style={styles.title}
                    >
                        {title}
                    </AppText>
                </View>
            )}
            {children}
        </View>
    );
};

const useStyles = themedStyles(colours => ({
    card: {
        ...cardSurface(colours),
        ...faintShadow,
        borderRadius: corner.panel,
        gap: space.smd,
        padding: space.smd,
    },
    heading: {
        ...row,
        gap: space.smd,
        paddingBottom: space.smd,
        borderBottomWidth: 1,
        borderColor: colours.border,
    },
    title: { flex: 1 },
}));

export default Card;
