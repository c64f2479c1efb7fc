import Chips from "../../Components/Chips";
import { usePrefs } from "../../Components/services";
import { useWords } from "../../Components/words";
import { LANGUAGE_NAMES } from "../../Locales";

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, title]) => ({
    value,
    title,
}));

const LanguageChips = () => {
    const { t } = useWords();
    const { language, change } = usePrefs();
    return (
        <Chips
            label={t("settings.language")}
            options={OPTIONS}
            value={language}
            onChange={chosen => change({ language: chosen })}
        />
    );
};

export default LanguageChips;
