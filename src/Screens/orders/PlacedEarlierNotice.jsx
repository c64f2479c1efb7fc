import Notice from "../../Components/Notice";
import { useSender } from "../../Components/services";
import { useWords } from "../../Components/words";

/** Shown when an earlier try of an order reached the server before its edited form did. */
const PlacedEarlierNotice = ({ orderId }) => {
    const { t } = useWords();
    const order = useSender(
        state => state.placedEarlier[orderId] && state.placed[orderId],
    );
    return order ? (
        <Notice
            tone="warning"
            title={t("confirmation.placedEarlier", { number: order.number })}
            hint={t("confirmation.placedEarlierHint")}
        />
    ) : null;
};

export default PlacedEarlierNotice;
