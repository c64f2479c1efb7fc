import DialogPanel from "./DialogPanel";
import { inOverlay } from "./inOverlay";

const Dialog = inOverlay(DialogPanel);

export default Dialog;
