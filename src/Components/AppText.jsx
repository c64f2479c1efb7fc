import { memo } from "react";
import { Text } from "react-native";

import { TAKA_SIGN } from "../Config/formats";
import { hasBangla } from "../Config/type";
import { themedStyles, useTheme } from "./theme";

// Poppins has no taka sign, so an English text borrows it from the Bangla font.
const withTakaSigns = (text, signStyle) => {
    const [start, ...rest] = text.split(TAKA_SIGN);
    return rest.length === 0
        ? text
        : [
              start,
              ...rest.flatMap((part, at) => [
                  <Text key={at} style={signStyle}>
                      {TAKA_SIGN}
                  </Text>,
                  part,
              ]),
          ];
};

/** `children` is one string. `tone` names a colour of the theme. */
const AppText = ({
    variant = "body",
    tone = "text",
    style,
    children,
    ...props
}) => {
    const inks = useInks();
    const { latin, bangla, systemScaleLimit } = useTheme();
    const isBangla = hasBangla(children);
    return (
        <Text
            maxFontSizeMultiplier={systemScaleLimit}
            style={[(isBangla ? bangla : latin)[variant], inks[tone], style]}
            {...props}
        >
            {isBangla ? children : withTakaSigns(children, bangla[variant])}
        </Text>
    );
};

const useInks = themedStyles(({ gradient, tints, ...colours }) =>
    Object.fromEntries(
        Object.entries(colours).map(([tone, color]) => [tone, { color }]),
    ),
);

export default memo(AppText);
