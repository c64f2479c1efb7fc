import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import Button from "../../../Components/Button";
import Field from "../../../Components/Field";
import Notice from "../../../Components/Notice";
import { useServices } from "../../../Components/services";
import Spread from "../../../Components/Spread";
import { useWords } from "../../../Components/words";
import { space } from "../../../Config/layout";
import SlipThumbnail from "../../slips/SlipThumbnail";
import { hasSlip } from "../../slips/useSlipSource";
import { useFieldFault, useOrderFormContext } from "../orderFormContext";
import { takeSlip } from "./takeSlip";

const SOURCE_ICONS = { camera: "camera-outline", library: "image-outline" };

const SlipField = ({ id, path, ...slip }) => {
    const { t } = useWords();
    const { device } = useServices();
    const { paymentActions, slips } = useOrderFormContext();
    const { error, isSought } = useFieldFault(`${path}.slipUrl`);
    const [busySource, setBusySource] = useState(null);
    const [problem, setProblem] = useState(null);

    const attach = async source => {
        setProblem(null);
        setBusySource(source);
        try {
            await slips.beforePick?.();
            const fileName = await takeSlip(device, source, setProblem);
            if (fileName) {
                paymentActions.setSlip(id, await slips.keep(fileName));
            }
        } catch (failure) {
            setProblem(
                failure.code === "unreachable"
                    ? "uploadFailed"
                    : "attachFailed",
            );
        }
        setBusySource(null);
    };

    return (
        <Field
            label={t("slip.label")}
            isSought={isSought || problem !== null}
            error={error}
        >
            {hasSlip(slip) && (
                <Spread>
                    <SlipThumbnail {...slip} />
                    <Button
                        look="plain"
                        tone="danger"
                        icon="close"
                        title={t("slip.remove")}
                        onPress={() => paymentActions.setSlip(id, null)}
                    />
                </Spread>
            )}
            <View style={styles.sources}>
                {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
                    <Button
                        key={source}
                        look="outlined"
                        icon={icon}
                        title={t(`slip.${source}`, {
                            context: hasSlip(slip) ? "again" : undefined,
                        })}
                        isBusy={busySource === source}
                        disabled={busySource !== null}
                        onPress={() => attach(source)}
                        style={styles.source}
                    />
                ))}
            </View>
            {problem && <Notice tone="warning" title={t(`slip.${problem}`)} />}
            {problem === "cameraDenied" && (
                <Button
                    look="plain"
                    icon="cog-outline"
                    title={t("slip.openSettings")}
                    onPress={device.photos.openSettings}
                />
            )}
        </Field>
    );
};

const styles = StyleSheet.create({
    sources: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: space.sm,
        marginBottom: space.xs,
    },
    source: { flexGrow: 1 },
});

export default memo(SlipField);
