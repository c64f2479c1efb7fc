import { createContext, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { space } from "../Config/layout";
import { createSight } from "./sight";

export const FormScrollContext = createContext(null);

/** Scrolls a form, and keeps the field being typed in, with its error, above the keyboard. */
const FormScroll = ({ contentContainerStyle, ...props }) => {
    const scroll = useRef(null);
    const [sight] = useState(() => createSight(scroll));

    return (
        <FormScrollContext value={sight}>
            <ScrollView
                ref={scroll}
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={50}
                onScroll={sight.onScroll}
                onLayout={sight.onLayout}
                onContentSizeChange={sight.onContentSizeChange}
                contentContainerStyle={[styles.content, contentContainerStyle]}
                {...props}
            />
        </FormScrollContext>
    );
};

const styles = StyleSheet.create({
    content: { gap: space.smd, padding: space.md },
});

export default FormScroll;
