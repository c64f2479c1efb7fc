import { useContext, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "../Config/layout";
import AppText from "./AppText";
import FieldError from "./FieldError";
import { FormScrollContext } from "./FormScroll";

/**
 * A control with its label and error. It comes into sight when `isSought` turns
 * true, and is kept there while `isActive`.
 */
const Field = ({
    label,
    isRequired = false,
    isActive = false,
    isSought = false,
    error,
    footnote,
    children,
}) => {
    const box = useRef(null);
    const scroll = useContext(FormScrollContext);

    useEffect(() => {
        if (isSought) {
            scroll.bringIntoSight(box.current);
        }
    }, [isSought, scroll]);

    useEffect(() => {
        if (isActive) {
            const field = box.current;
            scroll.keepInSight(field);
            return () => scroll.release(field);
        }
    }, [isActive, scroll]);

    return (
        <View ref={box} collapsable={false} style={styles.field}>
            {label && (
                <AppText variant="label">
                    {isRequired ? `${label} *` : label}
                </AppText>
            )}
            {children}
            {error ? <FieldError>{error}</FieldError> : null}
            {footnote}
        </View>
    );
};

const styles = StyleSheet.create({ field: { gap: space.xs } });

export default Field;
