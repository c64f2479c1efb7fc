import { readFileSync } from "node:fs";
import { slipPath } from "../../dev/demo/company.js";

export const JPEG = readFileSync(slipPath);

/** One pixel. */
export const PNG = Buffer.from(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
    "base64",
);

export const slipFile = (bytes = JPEG) =>
    new File([bytes], "slip.jpg", { type: "image/jpeg" });

export const slipForm = bytes => {
    const form = new FormData();
    form.append("file", slipFile(bytes));
    return form;
};
