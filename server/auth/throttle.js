import { refusal } from "../../rules/refusal.js";
import { statement } from "../db/statement.js";
import { digestOf } from "./passwords.js";

export const MAX_FAILURES = 10;

const addFailure = statement(`
    INSERT INTO password_failures AS f (employee_id_hash, count, expires_at)
    VALUES ($1, 1, now() + interval '15 minutes')
    ON CONFLICT (employee_id_hash) DO UPDATE
    SET count = CASE WHEN f.expires_at > now() THEN f.count + 1 ELSE 1 END,
        expires_at = excluded.expires_at
    RETURNING count`);

const deleteFailures = statement(
    "DELETE FROM password_failures WHERE employee_id_hash = $1",
);

const deleteExpired = statement(`
    DELETE FROM password_failures WHERE employee_id_hash = ANY (ARRAY(
        SELECT employee_id_hash FROM password_failures
        WHERE expires_at < now() FOR UPDATE SKIP LOCKED))`);

/**
 * Counts an attempt as failed until it is cleared. The row stays locked for the
 * transaction, so guesses at one ID take turns, on whichever instance they land.
 */
export const countAttempt = async (client, employeeId) => {
    const [{ count }] = await addFailure(client, digestOf(employeeId));
    if (count > MAX_FAILURES) {
        throw refusal("tooManyAttempts");
    }
    await deleteExpired(client);
};

export const clearFailures = (db, employeeId) =>
    deleteFailures(db, digestOf(employeeId));
