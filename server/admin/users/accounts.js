// Each function works inside a transaction, on the user with this employee ID.
import { hashPassword } from "../../auth/passwords.js";
import { endSessions } from "../../auth/sessions.js";
import { clearFailures } from "../../auth/throttle.js";
import { AdminError, quote } from "../AdminError.js";
import { KINDS } from "../import/kinds.js";
import { loadIdReader } from "../import/links.js";

// Each role belongs to one thing. A dealer user's zone is their dealer's.
const BELONGING = {
    dealer: { option: "dealer", kind: KINDS.dealers, field: "dealer_id" },
    zi: { option: "zone", kind: KINDS.zones, field: "zone_id" },
};

/** The fields that decide which orders a user sees. */
const accessOf = async (client, options, stored = {}) => {
    const role = options.role ?? stored.role;
    const { option, kind, field } = BELONGING[role];
    const misplaced = Object.values(BELONGING).find(
        other => other.option !== option && options[other.option],
    );
    if (misplaced) {
        throw new AdminError(
            `The role ${role} takes --${option}, and not --${misplaced.option}.`,
        );
    }
    const name = options[option];
    const { value: id, problem } = name
        ? (await loadIdReader(client, kind))(name)
        : { value: stored[field] };
    if (problem) {
        throw new AdminError(`${quote(name)} ${problem}.`);
    }
    if (!id) {
        throw new AdminError(`The role ${role} needs --${option}.`);
    }
    return { role, dealer_id: null, zone_id: null, [field]: id };
};

const profileOf = ({ name, reportingTo, phone, email, routePlan }) =>
    Object.fromEntries(
        Object.entries({
            name,
            reporting_to: reportingTo,
            phone,
            email,
            route_plan: JSON.stringify(routePlan),
        }).filter(([, value]) => value !== undefined),
    );

const placeholdersOf = fields =>
    Object.keys(fields).map((_, at) => `$${at + 1}`);

const lockUser = async (client, employeeId) => {
    const { rows } = await client.query(
        "SELECT * FROM users WHERE employee_id = $1 FOR NO KEY UPDATE",
        [employeeId],
    );
    if (rows.length === 0) {
        throw new AdminError(`No user has the employee ID ${employeeId}.`);
    }
    return rows[0];
};

const updateUser = (client, { id }, fields) => {
    const values = [...Object.values(fields), id];
    return client.query(
        `UPDATE users SET (${Object.keys(fields)}) = ROW(${placeholdersOf(fields)})
        WHERE id = $${values.length}`,
        values,
    );
};

export const addUser = async (client, employeeId, options, password) => {
    const fields = {
        employee_id: employeeId,
        password_hash: await hashPassword(password),
        ...profileOf(options),
        ...(await accessOf(client, options)),
    };
    const { rowCount } = await client.query(
        `INSERT INTO users (${Object.keys(fields)}) VALUES (${placeholdersOf(fields)})
        ON CONFLICT (employee_id) DO NOTHING`,
        Object.values(fields),
    );
    if (rowCount === 0) {
        throw new AdminError(
            `A user already has the employee ID ${employeeId}. To edit them, use "user change".`,
        );
    }
};

/** Tells whether it ended the user's sessions. */
export const changeUser = async (client, employeeId, options) => {
    const user = await lockUser(client, employeeId);
    const access = await accessOf(client, options, user);
    await updateUser(client, user, { ...profileOf(options), ...access });
    const isMoved = Object.keys(access).some(key => access[key] !== user[key]);
    if (isMoved) {
        await endSessions(client, user.id);
    }
    return isMoved;
};

/** Tells whether the user is enabled, and so can sign in with it. */
export const resetPassword = async (client, employeeId, password) => {
    // First, because a sign-in takes its locks in this order too.
    await clearFailures(client, employeeId);
    const user = await lockUser(client, employeeId);
    await updateUser(client, user, {
        password_hash: await hashPassword(password),
    });
    await endSessions(client, user.id);
    return user.active;
};

export const disableUser = async (client, employeeId) => {
    const user = await lockUser(client, employeeId);
    await updateUser(client, user, { active: false });
    await endSessions(client, user.id);
};

export const enableUser = async (client, employeeId) => {
    await clearFailures(client, employeeId);
    const user = await lockUser(client, employeeId);
    await updateUser(client, user, { active: true });
};
