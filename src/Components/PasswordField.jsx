import { useState } from "react";

import IconButton from "./IconButton";
import { VERBATIM } from "./TextBox";
import TextField from "./TextField";
import { useWords } from "./words";

const PasswordField = props => {
    const { t } = useWords();
    const [isShown, setIsShown] = useState(false);
    return (
        <TextField
            {...VERBATIM}
            secureTextEntry={!isShown}
            trailing={
                <IconButton
                    icon={isShown ? "eye-off-outline" : "eye-outline"}
                    label={t(isShown ? "password.hide" : "password.show")}
                    onPress={() => setIsShown(!isShown)}
                />
            }
            {...props}
        />
    );
};

export default PasswordField;
