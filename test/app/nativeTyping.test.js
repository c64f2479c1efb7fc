import { screen } from "@testing-library/react-native";
// eslint-disable-next-line @react-native/no-deep-imports -- these have no public name
import { Commands } from "react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent";
import { openReview } from "./support/review.js";
import { settle, tap } from "./support/user.js";

// The real TextInput puts back the old text if its new value is a render late.
jest.unmock("react-native/Libraries/Components/TextInput/TextInput");

const { setTextAndSelection } = Object.assign(Commands, {
    focus: jest.fn(),
    blur: jest.fn(),
    setTextAndSelection: jest.fn(),
});

test.each([
    ["quantity", /^Floor Tile/, "12"],
    ["cancel", "Cancel", "কা"],
])("typing in the %s dialog is never undone", async (name, opener, text) => {
    await openReview();
    await tap(opener);
    const input = () => screen.UNSAFE_getByType("AndroidTextInput").props;
    setTextAndSelection.mockClear();
    await settle(() =>
        input().onChange({ nativeEvent: { text, eventCount: 1 } }),
    );
    expect(input().text).toBe(text);
    expect(setTextAndSelection).not.toHaveBeenCalled();
});
