import { useMemo, useState } from "react";
import { View } from "react-native";

import { corner, row, space, TOUCH_SIZE } from "../Config/layout";
import { createSearch } from "../Search";
import AppText from "./AppText";
import Captioned from "./Captioned";
import EmptyState from "./EmptyState";
import Icon from "./Icon";
import ResultList from "./ResultList";
import SearchBox from "./SearchBox";
import Sheet from "./Sheet";
import { themedStyles } from "./theme";
import Touchable from "./Touchable";
import { useWords } from "./words";

const MOST_WITHOUT_SEARCH = 6;

const searchOver = options =>
    createSearch(
        options.map(option => ({
            ...option,
            code: option.code ?? "",
            nameEn: option.title,
            nameBn: "",
        })),
    );

const Options = ({ options, value, onChoose }) => {
    const styles = useStyles();
    const { t } = useWords();
    const [text, setText] = useState("");
    const search = useMemo(() => searchOver(options), [options]);
    const { products: found, approximate } = useMemo(
        () => search(text),
        [search, text],
    );

    const renderOption = ({ item }) => (
        <Touchable
            role="radio"
            aria-checked={item.id === value}
            onPress={() => onChoose(item.id)}
            style={[styles.option, item.id === value && styles.chosen]}
        >
            <Captioned
                title={item.title}
                caption={item.caption}
                style={styles.words}
            />
            {item.id === value && <Icon name="check" tone="primary" />}
        </Touchable>
    );

    return (
        <>
            {options.length > MOST_WITHOUT_SEARCH && (
                <SearchBox
                    label={t("search.label")}
                    value={text}
                    onChangeText={setText}
                />
            )}
            <ResultList
                data={found}
                renderItem={renderOption}
                ItemSeparatorComponent={null}
                ListHeaderComponent={
                    <View style={styles.heading}>
                        {approximate && found.length > 0 && (
                            <AppText variant="tag" tone="warning">
                                {t("search.closest")}
                            </AppText>
                        )}
                    </View>
                }
                ListEmptyComponent={
                    <EmptyState
                        icon="magnify"
                        title={t("search.none")}
                        hint={t(text ? "search.noneHint" : "common.askOffice")}
                    />
                }
            />
        </>
    );
};

const PickerSheet = ({ title, onClose, ...choice }) => (
    <Sheet
        title={title}
        isShort={choice.options.length <= MOST_WITHOUT_SEARCH}
        onClose={onClose}
    >
        <Options {...choice} />
    </Sheet>
);

const useStyles = themedStyles(colours => ({
    heading: { paddingVertical: space.xs, paddingHorizontal: space.smd },
    option: {
        ...row,
        gap: space.sm,
        minHeight: TOUCH_SIZE + space.xs,
        paddingHorizontal: space.smd,
        paddingVertical: space.sm,
        borderRadius: corner.card,
    },
    chosen: { backgroundColor: colours.tints.primary },
    words: { flex: 1 },
}));

export default PickerSheet;
