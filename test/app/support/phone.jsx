/* eslint-env jest */
import { render, screen } from "@testing-library/react-native";
import { format } from "node:util";
import { AppState, View } from "react-native";
import { createMemoryDevice } from "../../../dev/device/memoryDevice.js";
import { createMemoryApi } from "../../../dev/memoryApi/index.js";
import App from "../../../src/App.jsx";
import { createSmallCompany, PASSWORD } from "../../support/smallCompany.js";
import { fill, settle, tap } from "./user.js";

// From react-native-modal, when the first dialog opens.
const KNOWN_WARNING = /^InteractionManager has been deprecated/;

const warnings = [];
const appStateListeners = new Set();

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse("2027-01-07T04:00:00Z") });
    for (const level of ["warn", "error"]) {
        jest.spyOn(console, level).mockImplementation((...parts) =>
            warnings.push(format(...parts)),
        );
    }
    AppState.addEventListener.mockImplementation((event, listener) => {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
    });
});

afterEach(() => {
    expect(
        warnings.splice(0).filter(text => !KNOWN_WARNING.test(text)),
    ).toEqual([]);
});

const credentialsOf = userId => ({
    employeeId: createSmallCompany().users.find(({ id }) => id === userId)
        .employeeId,
    password: PASSWORD,
});

export const signIn = async (userId, password = PASSWORD) => {
    await fill("Employee ID", credentialsOf(userId).employeeId);
    await fill("Password", password);
    await tap("Sign in");
};

export const createServer = () => createMemoryApi(createSmallCompany());

/** Someone who uses the same server from another phone. */
export const clientOf = async (api, userId) =>
    api.withToken((await api.signIn(credentialsOf(userId))).token);

/** The whole app on an in-memory device, signed in if given a user. Any warning fails the test. */
export const openPhone = async (userId, api = createServer()) => {
    const device = {
        ...createMemoryDevice(),
        Gradient: ({ colors, ...props }) => <View {...props} />,
        DatePicker: jest.fn(() => null),
    };
    const launch = () => {
        render(<App api={api} device={device} />);
        return settle();
    };

    await launch();
    if (userId) {
        await signIn(userId);
    }
    return {
        api,
        device,
        restart: async () => {
            await screen.unmountAsync();
            await launch();
        },
        foreground: () =>
            settle(() =>
                appStateListeners.forEach(listener => listener("active")),
            ),
        setOnline: isOnline =>
            settle(() => {
                api.conditions.set({ offline: !isOnline });
                device.network.set(isOnline);
            }),
    };
};
