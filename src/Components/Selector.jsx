import { cardSurface, row, space } from "../Config/layout";
import Captioned from "./Captioned";
import Icon from "./Icon";
import { themedStyles } from "./theme";
import Touchable from "./Touchable";

/** Shows a choice, and opens whatever changes it. */
const Selector = ({
    label,
    title,
    caption,
    isChosen,
    isFaulty,
    icon = "chevron-down",
    style,
    ...props
}) => {
    const styles = useStyles();
    return (
        <Touchable
            label={`${label}: ${title}`}
            style={[
                styles.selector,
                isChosen && styles.chosen,
                isFaulty && styles.faulty,
                style,
            ]}
            {...props}
        >
            <Captioned
                title={title}
                caption={caption}
                variant={isChosen ? "label" : "body"}
                tone={isChosen ? "text" : "hint"}
                style={styles.words}
            />
            <Icon name={icon} tone={isChosen ? "primary" : "hint"} />
        </Touchable>
    );
};

const useStyles = themedStyles(colours => ({
    selector: {
        ...row,
        ...cardSurface(colours),
        justifyContent: "space-between",
        gap: space.sm,
        minHeight: 52,
        paddingHorizontal: space.smd,
        paddingVertical: space.xs,
        borderColor: colours.outline,
    },
    chosen: {
        borderColor: colours.primary,
        backgroundColor: colours.tints.primary,
    },
    faulty: { borderColor: colours.danger },
    words: { flexShrink: 1 },
}));

export default Selector;
