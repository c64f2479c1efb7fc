import Button from "../../Components/Button";
import { useIsOnline, useSender } from "../../Components/services";
import { useWords } from "../../Components/words";

const SendNowButton = ({ draftId, style }) => {
    const { t } = useWords();
    const isOnline = useIsOnline();
    const { sendingId, sendNow } = useSender();
    return (
        <Button
            title={t("unsent.sendNow")}
            caption={!isOnline && t("common.offline")}
            disabled={!isOnline}
            isBusy={sendingId === draftId}
            onPress={sendNow}
            style={style}
        />
    );
};

export default SendNowButton;
