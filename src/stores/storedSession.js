import { decode, encode } from "./formats.js";
import { createTurns } from "./turns.js";

/**
 * `{ token, user }` as one secret, so that no kill or failed write can pair one
 * person's token with another's drafts. `report(hasFailed)` follows each write.
 */
export const openStoredSession = (vault, report) => {
    const inTurn = createTurns();
    let failedWrite = null;

    const attempt = async write => {
        try {
            await write();
            failedWrite = null;
        } catch {
            failedWrite = write;
        }
        report(failedWrite !== null);
    };

    // Signing in again is the remedy for a secret that cannot be read.
    const read = async () => {
        try {
            const secret = await vault.read();
            const session = secret && decode("session", secret);
            return session?.token && session.user.id ? session : null;
        } catch {
            return null;
        }
    };

    return {
        read: () => inTurn(read),
        save: session =>
            inTurn(() => attempt(() => vault.save(encode("session", session)))),
        clear: () => inTurn(() => attempt(() => vault.clear())),
        retry: () => inTurn(() => failedWrite && attempt(failedWrite)),
    };
};
