import { DeviceEventEmitter, NativeModules } from "react-native";
import { network } from "../../src/Device/network.js";

// Only the native half is replaced, since the probe lives in NetInfo's JavaScript.
jest.mock("@react-native-community/netinfo", () => {
    const { NativeModules: modules } = require("react-native");
    modules.RNCNetInfo = {
        configure: jest.fn(),
        getCurrentState: jest.fn(),
        addListener: jest.fn(),
        removeListeners: jest.fn(),
    };
    return jest.requireActual("@react-native-community/netinfo");
});

const answer = state =>
    NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
const announce = state =>
    DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);

let heard;
let unsubscribe;

beforeEach(async () => {
    global.fetch = jest.fn(async () => ({ status: 204 }));
    answer({ type: "wifi", isConnected: true });
    await network.refresh();
    heard = [];
    unsubscribe = network.subscribe(isOnline => heard.push(isOnline));
});

afterEach(() => unsubscribe());

test("a connected phone is online without a probe being sent", () => {
    expect(heard).toEqual([true]);
    expect(fetch).not.toHaveBeenCalled();
});

test("only changes between online and offline are told", () => {
    announce({ type: "cellular", isConnected: true });
    announce({ type: "none", isConnected: false });
    announce({ type: "none", isConnected: false });
    expect(heard).toEqual([true, false]);
});

test("an unknown state counts as online", () => {
    announce({ type: "none", isConnected: false });
    announce({ type: "unknown", isConnected: null });
    expect(heard).toEqual([true, false, true]);
});

test("a refresh tells of a change that was missed", async () => {
    answer({ type: "none", isConnected: false });
    await network.refresh();
    expect(heard).toEqual([true, false]);
});

test("nothing is told after unsubscribing", () => {
    unsubscribe();
    announce({ type: "none", isConnected: false });
    expect(heard).toEqual([true]);
});
