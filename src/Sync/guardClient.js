import { refusal } from "../../rules/refusal.js";

/** A client that reports a 401, and sends nothing once its sign-in has ended. */
export const guardClient = (
    { slipSource, ...calls },
    { isOpen, onExpired },
) => {
    const guard =
        call =>
        async (...args) => {
            if (!isOpen()) {
                throw refusal("sessionExpired");
            }
            try {
                return await call(...args);
            } catch (error) {
                if (error.status === 401 && isOpen()) {
                    onExpired();
                }
                throw error;
            }
        };
    return {
        slipSource,
        ...Object.fromEntries(
            Object.entries(calls).map(([name, call]) => [name, guard(call)]),
        ),
    };
};
