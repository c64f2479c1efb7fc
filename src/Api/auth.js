const NO_CONTENT = 204;

const isSession = body =>
    typeof body?.token === "string" && typeof body.user?.id === "string";

const isDone = (body, status) => status === NO_CONTENT;

export const signIn = (request, { employeeId, password }) =>
    request(
        { method: "post", url: "/auth/login", data: { employeeId, password } },
        isSession,
    );

export const createAuthCalls = request => {
    const post = async (url, data) => {
        await request({ method: "post", url, data }, isDone);
    };
    return {
        signOut: () => post("/auth/logout", {}),
        changePassword: ({ currentPassword, newPassword }) =>
            post("/auth/password", { currentPassword, newPassword }),
    };
};
