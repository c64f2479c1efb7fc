import { setSwitches, switches } from "./switches.js";

const JPEG = { type: "image/jpeg", quality: 0.8 };

const requestCamera = async () => !switches.getState().cameraDenied;

const pick = async source => {
    const input = document.createElement("input");
    Object.assign(input, { type: "file", accept: "image/*", hidden: true });
    if (source === "camera") {
        input.setAttribute("capture", "environment");
    }
    document.body.append(input);
    await new Promise(resolve => {
        input.addEventListener("change", resolve);
        input.addEventListener("cancel", resolve);
        input.click();
    });
    input.remove();
    const [file] = input.files;
    return file ? URL.createObjectURL(file) : null;
};

const shrink = async (uri, maxEdge) => {
    const response = await fetch(uri);
    const photo = await createImageBitmap(await response.blob(), {
        imageOrientation: "from-image",
    });
    const scale = Math.min(1, maxEdge / Math.max(photo.width, photo.height));
    const [width, height] = [photo.width, photo.height].map(edge =>
        Math.max(1, Math.round(edge * scale)),
    );

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext("2d");
    // JPEG would turn a screenshot's transparent parts black.
    context.fillStyle = "white";
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = "high";
    context.drawImage(photo, 0, 0, width, height);
    photo.close();
    return URL.createObjectURL(await canvas.convertToBlob(JPEG));
};

const openSettings = () => {
    // eslint-disable-next-line no-alert -- like the phone's Settings, it is outside the app
    const isAllowed = confirm("Phone settings: let Formash use the camera?");
    setSwitches({ cameraDenied: !isAllowed });
};

export const photos = { requestCamera, pick, shrink, openSettings };
