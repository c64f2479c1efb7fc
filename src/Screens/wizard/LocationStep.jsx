import { View } from "react-native";

import { locationsOf } from "../../../rules/reference";
import AppText from "../../Components/AppText";
import EmptyState from "../../Components/EmptyState";
import FormScroll from "../../Components/FormScroll";
import Icon from "../../Components/Icon";
import MenuRow from "../../Components/MenuRow";
import Notice from "../../Components/Notice";
import { useReference, useUser } from "../../Components/services";
import { themedStyles } from "../../Components/theme";
import { useWords } from "../../Components/words";
import { cardSurface, space } from "../../Config/layout";
import {
    useFieldFault,
    useFormValue,
    useOrderFormContext,
} from "../order-form/orderFormContext";
import { fieldsForLocation } from "./draftStart";
import { useWizard } from "./wizardContext";

const LocationStep = () => {
    const styles = useStyles();
    const { t } = useWords();
    const { form } = useOrderFormContext();
    const { goTo } = useWizard();
    const [locationId] = useFormValue("locationId");
    const { error } = useFieldFault("locationId");
    const locations = locationsOf(
        useReference(state => state.data),
        useUser().dealerId,
    );

    const choose = location => {
        Object.entries(fieldsForLocation(location, form.getValues())).forEach(
            ([name, value]) => form.setValue(name, value),
        );
        goTo("products");
    };

    if (locations.length === 0) {
        return (
            <EmptyState
                icon="map-marker-off-outline"
                title={t("location.none")}
                hint={t("common.askOffice")}
            />
        );
    }
    return (
        <FormScroll>
            <AppText role="heading" variant="strong">
                {t("location.ask")}
            </AppText>
            {error && <Notice tone="danger" title={error} />}
            <View
                role="radiogroup"
                aria-label={t("location.ask")}
                style={styles.group}
            >
                {locations.map(location => {
                    const isChosen = location.id === locationId;
                    return (
                        <MenuRow
                            key={location.id}
                            role="radio"
                            aria-checked={isChosen}
                            icon="map-marker-outline"
                            title={location.name}
                            caption={location.address}
                            trailing={
                                isChosen ? (
                                    <Icon name="check-circle" tone="primary" />
                                ) : undefined
                            }
                            onPress={() => choose(location)}
                            style={[styles.card, isChosen && styles.chosen]}
                        />
                    );
                })}
            </View>
        </FormScroll>
    );
};

const useStyles = themedStyles(colours => ({
    group: { gap: space.sm },
    card: { ...cardSurface(colours), padding: space.smd },
    chosen: {
        borderColor: colours.primary,
        backgroundColor: colours.tints.primary,
    },
}));

export default LocationStep;
