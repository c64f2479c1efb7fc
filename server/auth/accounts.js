import {
    findPasswordFaults,
    normaliseEmployeeId,
    WRONG_PASSWORD,
} from "../../rules/credentials.js";
import { refusal, refuseFaults } from "../../rules/refusal.js";
import { statement } from "../db/statement.js";
import { inTransaction } from "../db/transaction.js";
import { hashPassword, isRightPassword } from "./passwords.js";
import { endSessions, findUserByToken, startSession } from "./sessions.js";
import { clearFailures, countAttempt } from "./throttle.js";

// The lock makes a reset wait, so it also ends a session that is just starting.
const lockAccount = statement(`
    SELECT id, password_hash AS "passwordHash" FROM users
    WHERE employee_id = $1 AND active FOR NO KEY UPDATE`);

const updatePassword = statement(
    "UPDATE users SET password_hash = $2 WHERE id = $1",
);

/** Gives `work(client, userId)`, or null once a wrong password is on record. */
const withPassword = (pool, employeeId, password, work) =>
    inTransaction(pool, async client => {
        await countAttempt(client, employeeId);
        const [account] = await lockAccount(client, employeeId);
        if (!(await isRightPassword(account?.passwordHash, password))) {
            return null;
        }
        await clearFailures(client, employeeId);
        return work(client, account.id);
    });

export const signIn = async (pool, { employeeId, password }) => {
    const session = await withPassword(
        pool,
        normaliseEmployeeId(employeeId),
        password,
        async (client, userId) => {
            const token = await startSession(client, userId);
            return { token, user: await findUserByToken(client, token) };
        },
    );
    if (!session) {
        throw refusal("invalidCredentials");
    }
    return session;
};

/** Ends the user's other sessions. */
export const changePassword = async (pool, { user, token }, change) => {
    refuseFaults(findPasswordFaults(change));
    const isChanged = await withPassword(
        pool,
        user.employeeId,
        change.currentPassword,
        async client => {
            const passwordHash = await hashPassword(change.newPassword);
            await updatePassword(client, user.id, passwordHash);
            await endSessions(client, user.id, token);
            return true;
        },
    );
    if (!isChanged) {
        throw refusal("invalid", [WRONG_PASSWORD]);
    }
};
