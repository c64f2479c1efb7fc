import { Readable } from "node:stream";
import { object, text } from "../http/shapes.js";
import { createChangeReader } from "./changes.js";

// Sections run to megabytes, so replies stream the cached bytes and copy none.
const jsonOf = ({ cursor, changed }, user) =>
    Readable.from(
        [
            `{"cursor":"${cursor}","user":${JSON.stringify(user)}`,
            ...changed.flatMap(({ name, json }) => [`,"${name}":`, json]),
            "}",
        ],
        { objectMode: false },
    );

export const referenceRoute = async app => {
    const readChanges = createChangeReader(app.pool);

    // A cursor that means nothing here gets every section. Refusing it would
    // leave that phone's catalogue stale for good, since a refresh fails silently.
    app.get(
        "/reference",
        { schema: { querystring: object({}, { since: text }) } },
        async ({ user, query }, reply) => {
            const changes = await readChanges(user, query.since);
            return reply
                .type("application/json; charset=utf-8")
                .send(jsonOf(changes, user));
        },
    );
};
