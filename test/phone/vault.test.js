import * as keychain from "react-native-keychain";
import { vault } from "../../src/Device/vault.js";

const mockEntries = new Map();
const mockStorage = new Map();

jest.mock("@react-native-async-storage/async-storage", () => ({
    createAsyncStorage: () => ({
        getItem: async key => mockStorage.get(key) ?? null,
        setItem: async (key, value) => mockStorage.set(key, value),
        removeItem: async key => mockStorage.delete(key),
    }),
}));

jest.mock("react-native-keychain", () => ({
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only" },
    getGenericPassword: jest.fn(
        async ({ service }) => mockEntries.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(async (username, password, options) => {
        mockEntries.set(options.service, { username, password, ...options });
        return { service: options.service };
    }),
    resetGenericPassword: jest.fn(async ({ service }) =>
        mockEntries.delete(service),
    ),
}));

beforeEach(async () => {
    mockEntries.clear();
    mockStorage.clear();
    await vault.save("token");
});

test("a secret is read back until it is cleared", async () => {
    expect(await vault.read()).toBe("token");
    await vault.clear();
    expect(await vault.read()).toBeNull();
});

test("a secret stays in this phone's keychain", () => {
    expect([...mockEntries.values()]).toMatchObject([
        { accessible: "this device only" },
    ]);
    expect([...mockStorage.values()].join()).not.toContain("token");
});

test("a secret left by an earlier install is erased", async () => {
    mockStorage.clear();
    expect(await vault.read()).toBeNull();
    expect(mockEntries.size).toBe(0);
});

test("a secret that the keychain failed to erase is never read again", async () => {
    keychain.resetGenericPassword.mockRejectedValueOnce(new Error("Locked"));
    await expect(vault.clear()).rejects.toThrow("Locked");
    expect(await vault.read()).toBeNull();
    expect(mockEntries.size).toBe(0);
});

test("a failed read gives null and erases nothing", async () => {
    keychain.getGenericPassword.mockRejectedValueOnce(new Error("Locked"));
    expect(await vault.read()).toBeNull();
    expect(await vault.read()).toBe("token");
});

test("a save that the keychain refuses fails", async () => {
    keychain.setGenericPassword.mockResolvedValueOnce(false);
    await expect(vault.save("another")).rejects.toThrow("refused");
});
