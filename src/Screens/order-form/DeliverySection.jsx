import { TRANSPORT_TYPES } from "../../../rules/orderTerms";
import Card from "../../Components/Card";
import Chips from "../../Components/Chips";
import Field from "../../Components/Field";
import FormScroll from "../../Components/FormScroll";
import { useWords } from "../../Components/words";
import FormText from "./FormText";
import {
    useChecks,
    useFieldFault,
    useFormValue,
    useOrderFormContext,
} from "./orderFormContext";

const TransportField = () => {
    const { t } = useWords();
    const [transportType, setTransportType] = useFormValue("transportType");
    const { error, isSought } = useFieldFault("transportType");
    const label = t("fields.transportType");
    const options = TRANSPORT_TYPES.map(value => ({
        value,
        title: t(`transport.${value}`),
    }));
    return (
        <Field label={label} isRequired isSought={isSought} error={error}>
            <Chips
                label={label}
                options={options}
                value={transportType}
                onChange={setTransportType}
            />
        </Field>
    );
};

const DeliverySection = () => {
    const { role } = useOrderFormContext();
    const hasLines = useChecks(state => state.order.lines.length > 0);
    return (
        <FormScroll>
            {hasLines && (
                <Card>
                    <TransportField />
                    <FormText name="deliveryAddress" isRequired />
                    <FormText name="loadingInstructions" />
                </Card>
            )}
            <Card>
                <FormText name="remarks" />
                {role === "zi" && <FormText name="ziNote" />}
            </Card>
        </FormScroll>
    );
};

export default DeliverySection;
