/* eslint-env jest */
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { flawsOf } from "./flaws.js";

// A reply, the render that it causes and that render's own request each take a turn.
const TURNS = 5;
const TURN_MS = 100;

/** Lets an event and all that follows from it finish, on the fake clock, and checks what is drawn. */
export const settle = async event => {
    await act(async () => event?.());
    for (let turn = 0; turn < TURNS; turn += 1) {
        await act(() => jest.advanceTimersByTimeAsync(TURN_MS));
    }
    expect(flawsOf(screen.toJSON())).toEqual([]);
};

export const fire = (element, event, ...details) => {
    fireEvent(element, event, ...details);
    return settle();
};

const pressing = role => name =>
    fire(screen.getByRole(role, { name, disabled: false }), "press");

export const tap = pressing("button");
export const choose = pressing("radio");
export const toggle = pressing("switch");
export const openTab = pressing("tab");

export const field = label => screen.getByLabelText(label);

export const fill = (label, text) => fire(field(label), "changeText", text);

/** The event that Android sends for its Back button or gesture. */
export const pressBack = () =>
    settle(() => DeviceEventEmitter.emit("hardwareBackPress"));

export const expectShown = (...texts) =>
    texts.forEach(text => expect(screen.getAllByText(text)[0]).toBeVisible());

export const expectAbsent = text =>
    expect(screen.queryAllByText(text)).toHaveLength(0);
