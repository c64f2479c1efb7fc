import DialogPanel from "./DialogPanel";
import Overlay from "./Overlay";

const Dialog = props => (
    <Overlay onClose={props.onClose}>
        <DialogPanel {...props} />
    </Overlay>
);

export default Dialog;
