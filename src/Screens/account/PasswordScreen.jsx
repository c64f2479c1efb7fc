import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import {
    findPasswordFaults,
    MIN_PASSWORD_LENGTH,
} from "../../../rules/credentials";
import { faultIf, listFaults } from "../../../rules/fieldFaults";
import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ControlledField, {
    formErrorsOf,
    resolverOf,
} from "../../Components/ControlledField";
import EmptyState from "../../Components/EmptyState";
import FormScroll from "../../Components/FormScroll";
import Notice from "../../Components/Notice";
import PasswordField from "../../Components/PasswordField";
import Screen from "../../Components/Screen";
import { useAccount } from "../../Components/services";
import TitleBar from "../../Components/TitleBar";
import { useWords } from "../../Components/words";

const BLANK = { currentPassword: "", newPassword: "", confirmation: "" };

const resolver = resolverOf(values => [
    ...findPasswordFaults(values),
    ...listFaults({
        confirmation: faultIf(
            values.confirmation !== values.newPassword,
            "mismatch",
        ),
    }),
]);

const PasswordScreen = ({ navigation }) => {
    const { t, errorText } = useWords();
    const { client } = useAccount();
    const { control, handleSubmit, setError } = useForm({
        defaultValues: BLANK,
        resolver,
    });
    const change = useMutation({
        mutationFn: ({ confirmation, ...passwords }) =>
            client.changePassword(passwords),
        onError: ({ faults }) =>
            Object.entries(formErrorsOf(faults)).forEach(([name, error]) =>
                setError(name, error, { shouldFocus: true }),
            ),
        // The passwords must not linger in the cache.
        gcTime: 0,
    });
    const submit = handleSubmit(values => change.mutate(values));

    const footer = (
        <Button
            title={t(change.isSuccess ? "common.done" : "password.change")}
            isBusy={change.isPending}
            onPress={change.isSuccess ? navigation.goBack : submit}
            style={styles.button}
        />
    );
    return (
        <Screen
            header={<TitleBar title={t("password.change")} />}
            footer={footer}
        >
            {change.error?.faults.length === 0 && (
                <Notice isStrip tone="danger" title={errorText(change.error)} />
            )}
            <FormScroll>
                {change.isSuccess ? (
                    <EmptyState
                        icon="lock-check-outline"
                        tone="success"
                        title={t("password.changed")}
                        hint={t("password.changedHint")}
                    />
                ) : (
                    <Card>
                        {Object.keys(BLANK).map(name => (
                            <ControlledField
                                key={name}
                                as={PasswordField}
                                control={control}
                                name={name}
                                isRequired
                                label={t(`password.${name}`)}
                                autoComplete={
                                    name === "currentPassword"
                                        ? "current-password"
                                        : "new-password"
                                }
                            />
                        ))}
                        <AppText variant="caption" tone="hint">
                            {t("password.rule", { min: MIN_PASSWORD_LENGTH })}
                        </AppText>
                    </Card>
                )}
            </FormScroll>
        </Screen>
    );
};

const styles = StyleSheet.create({ button: { flex: 1 } });

export default PasswordScreen;
