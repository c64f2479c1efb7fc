import { malformed } from "../../../server/http/errors.js";

/** What the server answers when only part of a body reaches it. */
export const cutShort = () => malformed("body", "application/json");
