import {
    findPasswordFaults,
    normaliseEmployeeId,
    WRONG_PASSWORD,
} from "../../rules/credentials.js";
import { findById } from "../../rules/reference.js";
import { refusal, refuseFaults } from "../../rules/refusal.js";
import { patchRow, randomId } from "./rows.js";

const withoutPassword = ({ password, ...user }) => user;

export const userOf = (tables, token) => {
    const session = findById(tables.sessions, token);
    return session && withoutPassword(findById(tables.users, session.userId));
};

export const requireUser = (tables, token) => {
    const user = userOf(tables, token);
    if (!user) {
        throw refusal("sessionExpired");
    }
    return user;
};

export const signIn = (tables, { employeeId, password }) => {
    const wanted = normaliseEmployeeId(employeeId);
    const user = tables.users.find(row => row.employeeId === wanted);
    if (!user || user.password !== password) {
        throw refusal("invalidCredentials");
    }
    const token = randomId();
    tables.sessions = [...tables.sessions, { id: token, userId: user.id }];
    return { token, user: withoutPassword(user) };
};

export const signOut = ({ tables, token }) => {
    tables.sessions = tables.sessions.filter(({ id }) => id !== token);
};

/** Ends the user's other sessions. */
export const changePassword = ({ tables, token, user }, change) => {
    refuseFaults(findPasswordFaults(change));
    if (change.currentPassword !== findById(tables.users, user.id).password) {
        throw refusal("invalid", [WRONG_PASSWORD]);
    }
    tables.users = patchRow(tables.users, user.id, {
        password: change.newPassword,
    });
    tables.sessions = tables.sessions.filter(
        ({ id, userId }) => id === token || userId !== user.id,
    );
};
