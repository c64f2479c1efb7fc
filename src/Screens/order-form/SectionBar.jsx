import { View } from "react-native";

import { themedStyles } from "../../Components/theme";
import { row, space } from "../../Config/layout";
import SectionTab from "./SectionTab";

/** Shows where the user is and which sections have faults. It opens the first `openCount`. */
const SectionBar = ({
    sections,
    current,
    openCount = sections.length,
    onOpen,
}) => (
    <View role="tablist" style={useStyles().bar}>
        {sections.map((section, at) => (
            <SectionTab
                key={section}
                section={section}
                isFirst={at === 0}
                isLast={at === sections.length - 1}
                isCurrent={section === current}
                disabled={at >= openCount}
                onOpen={onOpen}
            />
        ))}
    </View>
);

const useStyles = themedStyles(colours => ({
    bar: {
        ...row,
        marginTop: -space.xs,
        paddingHorizontal: space.xs,
        backgroundColor: colours.header,
    },
}));

export default SectionBar;
