import Card from "../../Components/Card";
import Chips from "../../Components/Chips";
import FormScroll from "../../Components/FormScroll";
import Icon from "../../Components/Icon";
import MenuRow from "../../Components/MenuRow";
import Screen from "../../Components/Screen";
import { usePrefs } from "../../Components/services";
import TitleBar from "../../Components/TitleBar";
import { useWords } from "../../Components/words";
import { MODES, THEMES } from "../../Config/colours";
import { TEXT_SCALES } from "../../Config/type";
import LanguageChips from "./LanguageChips";
import SignOutRow from "./SignOutRow";

const SettingsScreen = () => {
    const { t, digits } = useWords();
    const prefs = usePrefs();

    const choice = (name, icon, values, titleOf) => (
        <Card icon={icon} title={t(`settings.${name}`)}>
            <Chips
                label={t(`settings.${name}`)}
                options={values.map(value => ({
                    value,
                    title: titleOf(value),
                }))}
                value={prefs[name]}
                onChange={value => prefs.change({ [name]: value })}
            />
        </Card>
    );

    return (
        <Screen header={<TitleBar title={t("settings.title")} />}>
            <FormScroll>
                <Card icon="translate" title={t("settings.language")}>
                    <LanguageChips />
                </Card>
                {choice("mode", "theme-light-dark", MODES, mode =>
                    t(`modes.${mode}`),
                )}
                {choice("theme", "palette-outline", THEMES, theme =>
                    t(`themes.${theme}`),
                )}
                {choice(
                    "textScale",
                    "format-size",
                    TEXT_SCALES,
                    scale => `${digits(Math.round(scale * 100))}%`,
                )}
                <Card>
                    <MenuRow
                        role="switch"
                        aria-checked={prefs.haptics}
                        icon="vibrate"
                        title={t("settings.haptics")}
                        caption={t("settings.hapticsHint")}
                        trailing={
                            <Icon
                                size={44}
                                name={
                                    prefs.haptics
                                        ? "toggle-switch"
                                        : "toggle-switch-off-outline"
                                }
                                tone={prefs.haptics ? "primary" : "hint"}
                            />
                        }
                        onPress={() =>
                            prefs.change({ haptics: !prefs.haptics })
                        }
                    />
                    <SignOutRow />
                </Card>
            </FormScroll>
        </Screen>
    );
};

export default SettingsScreen;
