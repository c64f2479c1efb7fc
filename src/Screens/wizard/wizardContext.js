import { createContext, useContext } from "react";

/** What a step may ask of the wizard: see WizardFrame. */
export const WizardContext = createContext(null);

export const useWizard = () => useContext(WizardContext);
