import ImageResizer from "@bam.tech/react-native-image-resizer";
import { Linking, Platform } from "react-native";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { PERMISSIONS, request, RESULTS } from "react-native-permissions";

const CAMERA =
    Platform.OS === "ios" ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
const LAUNCHERS = { camera: launchCamera, library: launchImageLibrary };
const JPEG_QUALITY = 80;

// The picker never asks: after a denial, iOS shows it a black viewfinder.
const requestCamera = async () => (await request(CAMERA)) === RESULTS.GRANTED;

const pick = async source => {
    const result = await LAUNCHERS[source]({ mediaType: "photo" });
    if (result.didCancel) {
        return null;
    }
    const uri = result.assets?.[0]?.uri;
    if (!uri) {
        throw new Error(
            result.errorMessage ?? result.errorCode ?? "No photo came back.",
        );
    }
    return uri;
};

const shrink = async (uri, maxEdge) => {
    const resized = await ImageResizer.createResizedImage(
        uri,
        maxEdge,
        maxEdge,
        "JPEG",
        JPEG_QUALITY,
        0, // No rotation beyond the photo's own.
        null, // Into the cache folder.
        false, // Without metadata, which holds where the photo was taken.
        { onlyScaleDown: true },
    );
    return resized.uri;
};

const openSettings = () => Linking.openSettings();

export const photos = { requestCamera, pick, shrink, openSettings };
