import { useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { checkPresent, faultIf, listFaults } from "../../../rules/fieldFaults";
import Button from "../../Components/Button";
import ControlledField, { resolverOf } from "../../Components/ControlledField";
import Notice from "../../Components/Notice";
import PasswordField from "../../Components/PasswordField";
import { useServices } from "../../Components/services";
import { STAYS_FOCUSED, VERBATIM } from "../../Components/TextBox";
import TextField from "../../Components/TextField";
import { useWords } from "../../Components/words";
import { space } from "../../Config/layout";

const resolver = resolverOf(({ employeeId, password }) =>
    listFaults({
        employeeId: checkPresent(employeeId),
        password: faultIf(password === "", "required"),
    }),
);

const SignInForm = () => {
    const { t, errorText } = useWords();
    const { signIn, hasExpired, saveFailed } = useStore(useServices().session);
    const [error, setError] = useState(null);
    const { control, handleSubmit, setFocus, formState } = useForm({
        defaultValues: { employeeId: "", password: "" },
        resolver,
    });
    const submit = handleSubmit(async credentials => {
        setError(null);
        await signIn(credentials).catch(setError);
    });

    // As the password's footnote, these stay above the keyboard together with it.
    const outcomeAndButton = (
        <View style={styles.closing}>
            {error && (
                <Notice
                    tone="danger"
                    title={
                        error.code === "unreachable"
                            ? t("signIn.needsConnection")
                            : errorText(error)
                    }
                />
            )}
            <Button
                title={t("signIn.submit")}
                isBusy={formState.isSubmitting}
                onPress={submit}
                style={styles.button}
            />
        </View>
    );

    return (
        <>
            {hasExpired && (
                <Notice
                    title={t("errors.sessionExpired")}
                    hint={t("signIn.draftsKept")}
                />
            )}
            {saveFailed && (
                <Notice
                    tone="danger"
                    title={t("storage.failed")}
                    hint={t("storage.failedHint")}
                />
            )}
            <ControlledField
                {...VERBATIM}
                {...STAYS_FOCUSED}
                as={TextField}
                control={control}
                name="employeeId"
                isPill
                icon="account-outline"
                label={t("profile.employeeId")}
                autoComplete="username"
                enterKeyHint="next"
                onSubmitEditing={() => setFocus("password")}
            />
            <ControlledField
                as={PasswordField}
                control={control}
                name="password"
                isPill
                icon="lock-outline"
                label={t("password.label")}
                autoComplete="current-password"
                enterKeyHint="go"
                onSubmitEditing={() => formState.isSubmitting || submit()}
                footnote={outcomeAndButton}
            />
        </>
    );
};

const styles = StyleSheet.create({
    closing: { gap: space.smd, marginTop: space.smd },
    button: { minHeight: 56 },
});

export default SignInForm;
