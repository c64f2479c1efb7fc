import { checkLength, faultIf, listFaults } from "./fieldFaults.js";
import { toLatinDigits } from "./typedNumbers.js";

export const MIN_PASSWORD_LENGTH = 8;

export const normaliseEmployeeId = text =>
    toLatinDigits(text).trim().toUpperCase();

export const checkNewPassword = password =>
    checkLength(password) ??
    faultIf([...password].length < MIN_PASSWORD_LENGTH, "tooShort", {
        min: MIN_PASSWORD_LENGTH,
    });

export const findPasswordFaults = ({ currentPassword, newPassword }) =>
    listFaults({
        currentPassword: faultIf(currentPassword === "", "required"),
        newPassword:
            checkNewPassword(newPassword) ??
            faultIf(newPassword === currentPassword, "samePassword"),
    });

export const WRONG_PASSWORD = {
    path: "currentPassword",
    code: "wrongPassword",
};
