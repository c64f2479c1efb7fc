import DateTimePicker, {
    DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Appearance } from "react-native";
import AndroidDatePicker from "../../src/Device/AndroidDatePicker.jsx";
import IosDatePicker from "../../src/Device/IosDatePicker.jsx";

jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
    day: "2027-01-07",
    dark: true,
    doneLabel: "ঠিক আছে",
    cancelLabel: "বাতিল",
    onPick: jest.fn(),
    onDismiss: jest.fn(),
};

const DAYS_IN_DHAKA = {
    timeZoneName: "Asia/Dhaka",
    value: new Date("2027-01-06T18:00Z"),
};
const TENTH_IN_DHAKA = new Date("2027-01-09T18:00Z");

beforeEach(() => jest.clearAllMocks());

describe("on Android", () => {
    const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

    test("days go in and come out as they are in Dhaka", () => {
        render(<AndroidDatePicker {...props} />);
        expect(dialog()).toMatchObject(DAYS_IN_DHAKA);
        dialog().onValueChange({}, TENTH_IN_DHAKA);
        expect(props.onPick).toHaveBeenCalledWith("2027-01-10");
    });

    test("the dialog opens once and answers the latest handler", () => {
        const onPick = jest.fn();
        render(<AndroidDatePicker {...props} />);
        screen.rerender(<AndroidDatePicker {...props} onPick={onPick} />);
        dialog().onValueChange({}, TENTH_IN_DHAKA);
        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
        expect(onPick).toHaveBeenCalledTimes(1);
    });

    test("a dialog that fails to open counts as dismissed", () => {
        render(<AndroidDatePicker {...props} />);
        dialog().onError(new Error("No activity"));
        expect(props.onDismiss).toHaveBeenCalledWith();
    });

    test("unmounting closes the dialog and restores the appearance", () => {
        const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
        render(<AndroidDatePicker {...props} />);
        screen.unmount();
        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
        expect(setColorScheme.mock.calls).toEqual([["dark"], ["unspecified"]]);
    });
});

describe("on iOS", () => {
    const calendar = () => DateTimePicker.mock.lastCall[0];

    test("a day in Dhaka is picked only by Done", () => {
        render(<IosDatePicker {...props} />);
        expect(calendar()).toMatchObject(DAYS_IN_DHAKA);
        act(() => calendar().onValueChange({}, TENTH_IN_DHAKA));
        expect(props.onPick).not.toHaveBeenCalled();
        fireEvent.press(screen.getByRole("button", { name: "ঠিক আছে" }));
        expect(props.onPick).toHaveBeenCalledWith("2027-01-10");
    });

    test("Cancel drops the tapped day", () => {
        render(<IosDatePicker {...props} />);
        act(() => calendar().onValueChange({}, TENTH_IN_DHAKA));
        fireEvent.press(screen.getByRole("button", { name: "বাতিল" }));
        expect(props.onDismiss).toHaveBeenCalledTimes(1);
        expect(props.onPick).not.toHaveBeenCalled();
    });
});
