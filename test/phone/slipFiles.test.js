import * as files from "@dr.pogodin/react-native-fs";
import { slipFiles } from "../../src/Device/slipFiles.js";

jest.mock("@dr.pogodin/react-native-fs", () => ({
    DocumentDirectoryPath: "/My Phone/Documents",
    exists: jest.fn(),
    mkdir: jest.fn(),
    moveFile: jest.fn(),
    unlink: jest.fn(),
}));

test("a slip moves to a folder that backups leave out", async () => {
    await slipFiles.keep("file:///My%20Phone/Caches/small.jpg", "a.jpg");
    expect(files.mkdir).toHaveBeenCalledWith("/My Phone/Documents/slips", {
        NSURLIsExcludedFromBackupKey: true,
    });
    expect(files.moveFile).toHaveBeenCalledWith(
        "file:///My Phone/Caches/small.jpg",
        "/My Phone/Documents/slips/a.jpg",
    );
});

test("an upload has the file URI and the type that Android needs", async () => {
    expect(await slipFiles.asUpload("a.jpg")).toEqual({
        uri: "file:///My%20Phone/Documents/slips/a.jpg",
        name: "a.jpg",
        type: "image/jpeg",
    });
});

test("removing fails only if the file is still there", async () => {
    files.unlink.mockRejectedValue(new Error("Not removed"));
    files.exists.mockResolvedValueOnce(false);
    await expect(slipFiles.remove("a.jpg")).resolves.toBeUndefined();
    files.exists.mockResolvedValueOnce(true);
    await expect(slipFiles.remove("a.jpg")).rejects.toThrow("Not removed");
});
