import AppText from "./AppText";

const FieldError = props => (
    <AppText
        role="alert"
        accessibilityLiveRegion="polite"
        variant="caption"
        tone="danger"
        {...props}
    />
);

export default FieldError;
