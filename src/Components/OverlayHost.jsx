import { createContext, useState } from "react";
import { StyleSheet, View } from "react-native";

export const SetOverlaysContext = createContext(null);

/** Draws the open dialogs and sheets of a screen above the rest of it. */
const OverlayHost = ({ children }) => {
    const [overlays, setOverlays] = useState({});
    const open = Object.entries(overlays);
    return (
        <SetOverlaysContext value={setOverlays}>
            <View style={styles.fill}>
                <View
                    style={styles.fill}
                    collapsable={false}
                    aria-hidden={open.length > 0}
                >
                    {children}
                </View>
                {open.map(([id, overlay], at) => (
                    <View
                        key={id}
                        collapsable={false}
                        aria-hidden={at < open.length - 1}
                        style={StyleSheet.absoluteFill}
                    >
                        {overlay}
                    </View>
                ))}
            </View>
        </SetOverlaysContext>
    );
};

const styles = StyleSheet.create({ fill: { flex: 1, overflow: "hidden" } });

export default OverlayHost;
