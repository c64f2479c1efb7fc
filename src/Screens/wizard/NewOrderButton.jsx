import { useNavigation } from "@react-navigation/native";

import Button from "../../Components/Button";
import { useReference, useServices } from "../../Components/services";
import { useWords } from "../../Components/words";
import { startDraft } from "./draftStart";
import { wizardRoute } from "./wizardRoute";

/** Opens the wizard on a new draft, which starts from the lines of `pastOrder` if given. */
const NewOrderButton = ({ pastOrder, ...props }) => {
    const { t } = useWords();
    const navigation = useNavigation();
    const services = useServices();
    const hasCatalogue = useReference(state => state.phase === "ready");

    const start = () => {
        const { name, params } = wizardRoute(startDraft(services, pastOrder), {
            showsLines: Boolean(pastOrder),
        });
        navigation.navigate(name, params);
    };

    return (
        <Button
            icon={pastOrder ? "repeat" : "plus"}
            title={t(pastOrder ? "home.orderAgain" : "home.newOrder")}
            disabled={!hasCatalogue}
            onPress={start}
            {...props}
        />
    );
};

export default NewOrderButton;
