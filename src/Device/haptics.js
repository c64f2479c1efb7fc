import { trigger } from "react-native-haptic-feedback";

const EFFECTS = {
    tap: "impactLight",
    success: "notificationSuccess",
    error: "notificationError",
};

export const haptics = { play: kind => trigger(EFFECTS[kind]) };
