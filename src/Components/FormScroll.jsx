import { createContext, useMemo, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { space } from "../Config/layout";

/** `keepInSight(view)` holds a field in sight until `release(view)`. */
export const FormScrollContext = createContext(null);

/** Scrolls a form, and keeps the field being typed in, with its error, above the keyboard. */
const FormScroll = ({ contentContainerStyle, ...props }) => {
    const scroll = useRef(null);
    const content = useRef(null);
    const sight = useRef({ top: 0, height: 0, field: null });

    const keeper = useMemo(() => {
        const scrollToField = () =>
            sight.current.field?.measureLayout(
                content.current,
                (x, y, width, height) => {
                    const { top, height: room } = sight.current;
                    const leastTop = y + height + space.sm - room;
                    const wanted = Math.min(
                        Math.max(top, leastTop),
                        y - space.sm,
                    );
                    if (room > 0 && wanted !== top) {
                        scroll.current?.scrollTo({
                            y: Math.max(0, wanted),
                            animated: false,
                        });
                    }
                },
            );
        return {
            scrollToField,
            keepInSight: field => {
                sight.current.field = field;
                scrollToField();
            },
            release: field => {
                if (sight.current.field === field) {
                    sight.current.field = null;
                }
            },
        };
    }, []);

    return (
        <FormScrollContext value={keeper}>
            <ScrollView
                ref={scroll}
                innerViewRef={content}
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={50}
                onScroll={({ nativeEvent }) => {
                    sight.current.top = nativeEvent.contentOffset.y;
                }}
                onLayout={({ nativeEvent }) => {
                    sight.current.height = nativeEvent.layout.height;
                    keeper.scrollToField();
                }}
                onContentSizeChange={keeper.scrollToField}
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
