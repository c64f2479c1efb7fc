import { LIMITS } from "../../rules/limits.js";
import { refusal } from "../../rules/refusal.js";
import { object, text } from "../http/shapes.js";
import { changePassword, signIn } from "./accounts.js";
import { endSession, findUserByToken } from "./sessions.js";

const credential = { ...text, maxLength: LIMITS.textLength };
const credentials = object({ employeeId: credential, password: credential });
const passwordChange = object({
    currentPassword: credential,
    newPassword: text,
});

const tokenOf = ({ headers }) =>
    /^Bearer +(\S+)$/i.exec(headers.authorization)?.[1];

export const authenticate = async request => {
    const token = tokenOf(request);
    request.user = token && (await findUserByToken(request.server.pool, token));
    if (!request.user) {
        throw refusal("sessionExpired");
    }
};

export const signInRoute = async app => {
    app.post("/auth/login", { schema: { body: credentials } }, ({ body }) =>
        signIn(app.passwordPool, body),
    );
};

export const accountRoutes = async app => {
    app.post("/auth/logout", async (request, reply) => {
        await endSession(app.pool, tokenOf(request));
        return reply.code(204).send();
    });

    app.post(
        "/auth/password",
        { schema: { body: passwordChange } },
        async (request, reply) => {
            const session = { user: request.user, token: tokenOf(request) };
            await changePassword(app.passwordPool, session, request.body);
            return reply.code(204).send();
        },
    );
};
