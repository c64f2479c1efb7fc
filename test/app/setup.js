/* eslint-env jest */
import { setUpTests } from "react-native-reanimated";

jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);

setUpTests();

// Hermes has none, so the translator must manage without.
delete Intl.PluralRules;
