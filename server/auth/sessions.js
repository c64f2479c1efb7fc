import { randomBytes } from "node:crypto";
import { statement } from "../db/statement.js";
import { digestOf } from "./passwords.js";

const insertSession = statement(`
    WITH expired AS (DELETE FROM sessions WHERE user_id = $2 AND expires_at < now())
    INSERT INTO sessions (token_hash, user_id, expires_at)
    VALUES ($1, $2, now() + interval '30 days')`);

const selectUser = statement(`
    SELECT id, employee_id AS "employeeId", role, name, dealer_id AS "dealerId",
        zone_id AS "zoneId", zone_name AS "zoneName", reporting_to AS "reportingTo",
        phone, email, route_plan AS "routePlan"
    FROM user_profiles
    WHERE active AND id = (
        SELECT user_id FROM sessions WHERE token_hash = $1 AND expires_at > now())`);

const deleteSession = statement("DELETE FROM sessions WHERE token_hash = $1");

const deleteSessions = statement(
    "DELETE FROM sessions WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2",
);

export const startSession = async (db, userId) => {
    const token = randomBytes(32).toString("base64url");
    await insertSession(db, digestOf(token), userId);
    return token;
};

export const findUserByToken = async (db, token) =>
    (await selectUser(db, digestOf(token)))[0];

export const endSession = (db, token) => deleteSession(db, digestOf(token));

export const endSessions = (db, userId, keptToken = null) =>
    deleteSessions(db, userId, keptToken && digestOf(keptToken));
