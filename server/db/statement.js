import { createHash } from "node:crypto";

/** Gives `run(db, ...values) -> rows`. Each connection prepares the SQL once. */
export const statement = text => {
    const name = createHash("sha256").update(text).digest("base64url");
    return async (db, ...values) =>
        (await db.query({ name, text, values })).rows;
};

/** SQL for one value: the rows of `select`, in its order, as a JSON list. */
export const jsonListOf = select =>
    `array_to_json(ARRAY(SELECT r FROM (${select}) r))`;
