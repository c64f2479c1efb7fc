import { View } from "react-native";

import { corner, row, space } from "../Config/layout";
import Icon from "./Icon";
import IconButton from "./IconButton";
import TextBox, { VERBATIM } from "./TextBox";
import { themedStyles } from "./theme";
import { useWords } from "./words";

const SearchBox = ({ label, value, onChangeText, ...props }) => {
    const styles = useStyles();
    const { t } = useWords();
    return (
        <View style={styles.box}>
            <Icon name="magnify" />
            <TextBox
                {...VERBATIM}
                role="searchbox"
                enterKeyHint="search"
                label={label}
                placeholder={label}
                value={value}
                onChangeText={onChangeText}
                {...props}
            />
            {value !== "" && (
                <IconButton
                    icon="close-circle"
                    label={t("search.clear")}
                    onPress={() => onChangeText("")}
                />
            )}
        </View>
    );
};

const useStyles = themedStyles(colours => ({
    box: {
        ...row,
        gap: space.sm,
        marginHorizontal: space.md,
        marginTop: space.sm,
        paddingLeft: space.smd,
        borderRadius: corner.card,
        backgroundColor: colours.well,
    },
}));

export default SearchBox;
