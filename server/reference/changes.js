// The cursor is a hash of each section's content as this user sees it. Unlike a
// time or a counter, it cannot miss a deletion, a late commit or a restore.
import { scopeOf } from "../../rules/access.js";
import { statement } from "../db/statement.js";
import { inSnapshot } from "../db/transaction.js";
import { SELECT_SECTION } from "./sections.js";

const WITH_VISIBLE_DEALERS =
    "WITH visible AS (SELECT id FROM dealers WHERE id = $1 OR zone_id = $2)";

const listBy = field =>
    `coalesce(array_to_json(array_agg(r ORDER BY ${field}, id)), '[]')`;

const SECTIONS = Object.entries({
    categories: { json: listBy("sort") },
    products: { json: listBy("code") },
    stock: {
        json: "coalesce(json_object_agg(id, remaining ORDER BY id), '{}')",
    },
    dealers: { json: listBy("lower(name)"), where: "id IN (TABLE visible)" },
    locations: {
        json: listBy("lower(name)"),
        where: "dealer_id IN (TABLE visible)",
    },
    banks: { json: listBy("lower(name)") },
    branches: { json: listBy("lower(name)") },
    accounts: { json: listBy("lower(title)") },
    creditAreas: { json: listBy("lower(name)") },
}).map(([name, { json, where = "true" }]) => {
    const rows = `(${SELECT_SECTION[name]} WHERE ${where}) r`;
    return {
        name,
        // A sum of the rows' 64-bit hashes needs no sorting.
        hashSql: `(SELECT left(md5(concat(sum(hashtextextended(r::text, 0)))), 16) FROM ${rows})`,
        selectJson: statement(
            `${WITH_VISIBLE_DEALERS} SELECT ${json}::text AS json FROM ${rows}`,
        ),
    };
});

const selectHashes = statement(`${WITH_VISIBLE_DEALERS}
    SELECT ARRAY[${SECTIONS.map(({ hashSql }) => hashSql)}] AS hashes`);

/** Gives `read(user, since) -> { cursor, changed: [{ name, json: Buffer }] }`. */
export const createChangeReader = pool => {
    // The latest JSON of each section. Requests that arrive together share one load.
    const cache = new Map();

    const cached = (name, hash, load) => {
        if (cache.get(name)?.hash !== hash) {
            const json = load();
            json.catch(() => cache.delete(name));
            cache.set(name, { hash, json });
        }
        return cache.get(name).json;
    };

    return (user, since = "") =>
        inSnapshot(pool, async client => {
            const { field, value } = scopeOf(user);
            const scope = field === "dealerId" ? [value, null] : [null, value];
            const known = since.split(".");
            const [{ hashes }] = await selectHashes(client, ...scope);

            const changed = [];
            for (const [at, { name, selectJson }] of SECTIONS.entries()) {
                if (hashes[at] !== known[at]) {
                    const json = await cached(name, hashes[at], async () => {
                        const [row] = await selectJson(client, ...scope);
                        return Buffer.from(row.json);
                    });
                    changed.push({ name, json });
                }
            }
            return { cursor: hashes.join("."), changed };
        });
};
