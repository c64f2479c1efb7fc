import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
} from "react-native-keychain";

const ENTRY = { service: "com.formash.app.session" };

// iOS keeps the keychain when an app is deleted, but not the app's storage.
// A secret without this marker was left by an earlier install, or by a sign-out
// at which the keychain failed, and the phone may be in other hands by now.
const MARKER = "savedByThisInstall";
const markers = createAsyncStorage("vault");

const clear = async () => {
    await Promise.all([
        markers.removeItem(MARKER),
        resetGenericPassword(ENTRY),
    ]);
};

const read = async () => {
    try {
        if (!(await markers.getItem(MARKER))) {
            await clear();
            return null;
        }
        const credentials = await getGenericPassword(ENTRY);
        return credentials ? credentials.password : null;
    } catch {
        // Android can lose the key that decrypts it. Signing in again repairs that.
        return null;
    }
};

const save = async secret => {
    const saved = await setGenericPassword("session", secret, {
        ...ENTRY,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!saved) {
        throw new Error("The keychain refused the session.");
    }
    await markers.setItem(MARKER, "true");
};

export const vault = { read, save, clear };
