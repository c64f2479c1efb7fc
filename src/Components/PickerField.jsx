import Field from "./Field";
import Picker from "./Picker";

const PickerField = ({ label, error, isSought, onBlur, ...props }) => (
    <Field label={label} isRequired isSought={isSought} error={error}>
        <Picker label={label} isFaulty={Boolean(error)} {...props} />
    </Field>
);

export default PickerField;
