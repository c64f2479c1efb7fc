import { findById } from "../../../rules/reference";
import { useReference, useUser } from "../../Components/services";
import { useWords } from "../../Components/words";

/** The user's role, with their dealership or their zone. */
export const useRoleLine = () => {
    const { t } = useWords();
    const { role, dealerId, zoneName } = useUser();
    const dealerName = useReference(
        state => findById(state.data.dealers, dealerId)?.name,
    );
    return [t(`roles.${role}`), role === "zi" ? zoneName : dealerName]
        .filter(Boolean)
        .join(" · ");
};
