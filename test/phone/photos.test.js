import { NativeModules } from "react-native";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { request } from "react-native-permissions";
import { photos } from "../../src/Device/photos.js";

jest.mock("react-native-permissions", () =>
    require("react-native-permissions/mock"),
);
jest.mock("react-native-image-picker", () => ({
    launchCamera: jest.fn(),
    launchImageLibrary: jest.fn(),
}));

// The library's own JavaScript runs, to check the order of its nine arguments.
jest.mock("@bam.tech/react-native-image-resizer", () => {
    const { NativeModules: modules } = require("react-native");
    modules.ImageResizer = { createResizedImage: jest.fn() };
    return jest.requireActual("@bam.tech/react-native-image-resizer");
});

test.each([
    ["granted", true],
    ["denied", false],
    ["blocked", false],
    ["unavailable", false],
])("a camera that is %s gives %s", async (status, isAllowed) => {
    request.mockResolvedValueOnce(status);
    expect(await photos.requestCamera()).toBe(isAllowed);
});

test.each([
    ["camera", launchCamera],
    ["library", launchImageLibrary],
])("the %s gives its photo, or null when cancelled", async (source, launch) => {
    launch.mockResolvedValueOnce({ assets: [{ uri: "file:///a.jpg" }] });
    expect(await photos.pick(source)).toBe("file:///a.jpg");
    launch.mockResolvedValueOnce({ didCancel: true });
    expect(await photos.pick(source)).toBeNull();
});

test.each([
    [{ errorCode: "camera_unavailable" }, "camera_unavailable"],
    [{ errorCode: "others", errorMessage: "No space" }, "No space"],
    [{ assets: [] }, "No photo"],
])("the picker's answer %j is an error", async (result, message) => {
    launchCamera.mockResolvedValueOnce(result);
    await expect(photos.pick("camera")).rejects.toThrow(message);
});

test("a photo becomes a JPEG, never enlarged and without metadata", async () => {
    let asked;
    NativeModules.ImageResizer.createResizedImage.mockImplementationOnce(
        async (uri, width, height, format, _quality, mode, ...rest) => {
            const [onlyScaleDown, rotation, , keepMeta] = rest;
            asked = {
                uri,
                width,
                height,
                format,
                mode,
                onlyScaleDown,
                rotation,
                keepMeta,
            };
            return { uri: "file:///small.jpg" };
        },
    );
    expect(await photos.shrink("file:///a.heic", 1600)).toBe(
        "file:///small.jpg",
    );
    expect(asked).toEqual({
        uri: "file:///a.heic",
        width: 1600,
        height: 1600,
        format: "JPEG",
        mode: "contain",
        onlyScaleDown: true,
        rotation: 0,
        keepMeta: false,
    });
});
