import { useNavigation } from "@react-navigation/native";

import Notice from "../../Components/Notice";
import { useDrafts, useUnsentCount } from "../../Components/services";
import { useWords } from "../../Components/words";

const UnsentBanner = () => {
    const { t } = useWords();
    const navigation = useNavigation();
    const count = useUnsentCount();
    const queued = useDrafts(
        state =>
            state.drafts.filter(({ status }) => status === "queued").length,
    );
    const hint = Object.entries({ drafts: count - queued, queued })
        .filter(([, part]) => part > 0)
        .map(([key, part]) => t(`unsent.${key}`, { count: part }))
        .join(" · ");

    return (
        count > 0 && (
            <Notice
                tone="warning"
                icon="cloud-upload-outline"
                title={t("unsent.count", { count })}
                hint={hint}
                onPress={() => navigation.navigate("Unsent")}
            />
        )
    );
};

export default UnsentBanner;
