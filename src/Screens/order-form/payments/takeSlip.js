import { LIMITS } from "../../../../rules/limits";

const pickPhoto = async (photos, source, onCameraProblem) => {
    if (source === "camera") {
        try {
            if (await photos.requestCamera()) {
                return await photos.pick("camera");
            }
            onCameraProblem("cameraDenied");
        } catch {
            onCameraProblem("cameraFailed");
        }
    }
    return photos.pick("library");
};

/**
 * Gets a photo and keeps it as a slip file. Gives the file's name, or null if the
 * user backed out. A camera that can't be used falls back to the library.
 */
export const takeSlip = async (
    { photos, slipFiles, newId },
    source,
    onCameraProblem,
) => {
    const photo = await pickPhoto(photos, source, onCameraProblem);
    if (!photo) {
        return null;
    }
    const fileName = `${newId()}.jpg`;
    await slipFiles.keep(await photos.shrink(photo, LIMITS.slipEdge), fileName);
    return fileName;
};
