import { memo } from "react";
import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";

import { useTheme } from "./theme";

const Icon = ({ name, size = 22, tone = "hint" }) => (
    <MaterialDesignIcons
        name={name}
        size={size}
        color={useTheme().colours[tone]}
        aria-hidden
    />
);

export default memo(Icon);
