import { StyleSheet, View } from "react-native";

import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import Fact from "../../Components/Fact";
import FormScroll from "../../Components/FormScroll";
import MenuRow from "../../Components/MenuRow";
import Screen from "../../Components/Screen";
import { useUser } from "../../Components/services";
import Spread from "../../Components/Spread";
import TintedIcon from "../../Components/TintedIcon";
import TitleBar from "../../Components/TitleBar";
import { useWords } from "../../Components/words";
import { row, space } from "../../Config/layout";
import { useRoleLine } from "./useRoleLine";

const FACTS = ["employeeId", "reportingTo", "phone", "email"];

const ProfileScreen = ({ navigation }) => {
    const { t } = useWords();
    const user = useUser();
    return (
        <Screen header={<TitleBar title={t("profile.title")} />}>
            <FormScroll>
                <Card>
                    <View style={styles.person}>
                        <TintedIcon name="account" size={56} isRound />
                        <View style={styles.name}>
                            <AppText variant="title">{user.name}</AppText>
                            <AppText variant="caption" tone="hint">
                                {useRoleLine()}
                            </AppText>
                        </View>
                    </View>
                    {FACTS.map(field => (
                        <Fact key={field} label={t(`profile.${field}`)}>
                            {user[field] || "–"}
                        </Fact>
                    ))}
                </Card>
                <Card>
                    <MenuRow
                        icon="lock-reset"
                        title={t("password.change")}
                        onPress={() => navigation.navigate("Password")}
                    />
                </Card>
                <Card icon="routes" title={t("profile.routePlan")}>
                    {user.routePlan.length === 0 && (
                        <AppText tone="hint">
                            {t("profile.noRoutePlan")}
                        </AppText>
                    )}
                    {user.routePlan.map(({ day, area }, at) => (
                        <Spread key={at}>
                            <AppText tone="hint">
                                {t(`weekdays.${day}`, { defaultValue: day })}
                            </AppText>
                            <AppText variant="label">{area}</AppText>
                        </Spread>
                    ))}
                </Card>
            </FormScroll>
        </Screen>
    );
};

const styles = StyleSheet.create({
    person: { ...row, gap: space.smd },
    name: { flex: 1 },
});

export default ProfileScreen;
