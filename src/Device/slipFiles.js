import * as files from "@dr.pogodin/react-native-fs";

// iOS moves this folder when the app updates, so callers store names only.
const FOLDER = `${files.DocumentDirectoryPath}/slips`;

const pathOf = name => `${FOLDER}/${name}`;

const keep = async (uri, name) => {
    await files.mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
    // The library drops "file://" but doesn't decode the rest.
    await files.moveFile(decodeURIComponent(uri), pathOf(name));
};

const exists = name => files.exists(pathOf(name));

const remove = async name => {
    try {
        await files.unlink(pathOf(name));
    } catch (error) {
        if (await exists(name)) {
            throw error;
        }
    }
};

const uriOf = async name => encodeURI(`file://${pathOf(name)}`);

const asUpload = async name => ({
    uri: await uriOf(name),
    name,
    type: "image/jpeg",
});

export const slipFiles = { keep, exists, remove, uriOf, asUpload };
