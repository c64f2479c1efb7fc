import { View } from "react-native";

import AppText from "./AppText";

/** A title above its caption. Other props go to the title. */
const Captioned = ({ title, caption, style, children, ...props }) => (
    <View style={style}>
        <AppText variant="label" {...props}>
            {title}
        </AppText>
        {caption ? (
            <AppText variant="caption" tone="hint">
                {caption}
            </AppText>
        ) : null}
        {children}
    </View>
);

export default Captioned;
