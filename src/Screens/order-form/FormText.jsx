import TextField from "../../Components/TextField";
import { useWords } from "../../Components/words";
import { useFieldFault, useFormValue } from "./orderFormContext";

/** One of the order's free texts. */
const FormText = ({ name, ...props }) => {
    const { t } = useWords();
    const [text, setText] = useFormValue(name);
    return (
        <TextField
            {...useFieldFault(name)}
            multiline
            label={t(`fields.${name}`)}
            value={text}
            onChangeText={setText}
            {...props}
        />
    );
};

export default FormText;
