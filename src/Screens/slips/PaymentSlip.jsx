import SlipThumbnail from "./SlipThumbnail";
import { hasSlip } from "./useSlipSource";

/** The thumbnail of a payment's slip, if it has one. */
const PaymentSlip = ({ payment }) =>
    hasSlip(payment) && (
        <SlipThumbnail
            slipUrl={payment.slipUrl}
            slipLocalPath={payment.slipLocalPath}
        />
    );

export default PaymentSlip;
