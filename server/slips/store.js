import { readFile } from "node:fs/promises";
import { Readable } from "node:stream";
import { canSeeOrder } from "../../rules/access.js";
import { refusal } from "../../rules/refusal.js";
import { statement } from "../db/statement.js";
import { inTransaction } from "../db/transaction.js";
import { imageTypeOf } from "./imageType.js";
import { slipUrlOf } from "./urls.js";

const PIECE_BYTES = 256 * 1024;

const insertSlip = statement(
    "INSERT INTO slips (uploaded_by, type, bytes) VALUES ($1, $2, $3) RETURNING id",
);

const selectSlip = statement(`
    SELECT uploaded_by AS "uploadedBy", type, octet_length(bytes) AS size, ARRAY(
        SELECT json_build_object('dealerId', dealer_id, 'zoneId', zone_id)
        FROM payments JOIN orders ON orders.id = order_id WHERE slip_id = $1
    ) AS orders
    FROM slips WHERE id = $1`);

const selectPiece = statement(
    `SELECT substr(bytes, $2 + 1, ${PIECE_BYTES}) AS piece FROM slips WHERE id = $1`,
);

// In pieces, so that a slow phone holds neither a whole image nor a connection.
async function* readPieces(pool, id, size) {
    for (let at = 0; at < size; at += PIECE_BYTES) {
        const [{ piece }] = await selectPiece(pool, id, at);
        yield piece;
    }
}

export const storeSlip = (pool, user, path) =>
    inTransaction(pool, async client => {
        // Read once it has a connection, so the pool's size bounds the memory.
        const bytes = await readFile(path);
        const type = imageTypeOf(bytes);
        if (!type) {
            throw refusal("invalid", [{ path: "file", code: "notAnImage" }]);
        }
        const [{ id }] = await insertSlip(client, user.id, type, bytes);
        return { url: slipUrlOf(id) };
    });

/** A slip is for its uploader, and for whoever may see an order that holds it. */
export const openSlip = async (pool, user, id) => {
    const [slip] = await selectSlip(pool, id);
    const isVisible =
        slip?.uploadedBy === user.id ||
        slip?.orders.some(order => canSeeOrder(user, order));
    if (!isVisible) {
        throw refusal("notFound");
    }
    const { type, size } = slip;
    const pieces = readPieces(pool, id, size);
    return { type, size, stream: Readable.from(pieces, { objectMode: false }) };
};
