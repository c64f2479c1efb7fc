import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { SENT_STATUSES, UNSENT_STATUSES } from "../../../rules/orderTerms";
import { daysOf, startOfDay } from "../../../rules/periods";
import AppText from "../../Components/AppText";
import Picker from "../../Components/Picker";
import { useReference, useUser } from "../../Components/services";
import { useWords } from "../../Components/words";
import { space } from "../../Config/layout";

const coveredDates = (filter, { t, date }) => {
    if (!filter.period) {
        return t("orders.allDates");
    }
    const { from, to } = daysOf(filter, Date.now());
    return [...new Set([from, to])]
        .map(day => date(startOfDay(day)))
        .join(" – ");
};

/** The status and dealer filters, above the dates that the list covers. */
const OrderFilters = ({ filter, onChange }) => {
    const words = useWords();
    const { t } = words;
    const isZi = useUser().role === "zi";
    const dealers = useReference(state => state.data.dealers);

    const pickers = useMemo(() => {
        const statuses = [...(isZi ? [] : UNSENT_STATUSES), ...SENT_STATUSES];
        const optionsByField = {
            status: statuses.map(id => ({ id, title: t(`statuses.${id}`) })),
            ...(isZi && {
                dealerId: dealers.map(({ id, name, code }) => ({
                    id,
                    title: name,
                    caption: code,
                    code,
                })),
            }),
        };
        return Object.entries(optionsByField).map(([field, options]) => ({
            field,
            options: [{ id: "", title: t(`orders.any_${field}`) }, ...options],
        }));
    }, [isZi, dealers, t]);

    return (
        <>
            <View style={styles.pickers}>
                {pickers.map(({ field, options }) => (
                    <Picker
                        key={field}
                        label={t(`orders.${field}`)}
                        placeholder={options[0].title}
                        options={options}
                        value={filter[field] ?? ""}
                        onChange={id => onChange({ [field]: id || undefined })}
                        style={styles.picker}
                    />
                ))}
            </View>
            <AppText variant="tag" tone="hint">
                {coveredDates(filter, words)}
            </AppText>
        </>
    );
};

const styles = StyleSheet.create({
    pickers: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    picker: { flexGrow: 1, maxWidth: "100%" },
});

export default OrderFilters;
