import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import AndroidDatePicker from "./AndroidDatePicker";
import Gradient from "./Gradient";
import { haptics } from "./haptics";
import IosDatePicker from "./IosDatePicker";
import { network } from "./network";
import { photos } from "./photos";
import { slipFiles } from "./slipFiles";
import { vault } from "./vault";

export const device = {
    openStore: createAsyncStorage,
    newId: randomUUID,
    network,
    vault,
    photos,
    slipFiles,
    haptics,
    DatePicker: Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker,
    Gradient,
};
