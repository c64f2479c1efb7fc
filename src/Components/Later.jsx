import { useDeferredValue } from "react";

/** For the lower part of a screen: it is drawn once the upper part has been shown. */
const Later = ({ children }) =>
    useDeferredValue(true, false) ? children : null;

export default Later;
