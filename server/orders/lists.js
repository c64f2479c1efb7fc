import { requireRole, scopeOf } from "../../rules/access.js";
import { formatOrderNumber } from "../../rules/orderTerms.js";
import { boundsOf, findPeriodFaults } from "../../rules/periods.js";
import { refuseFaults } from "../../rules/refusal.js";

const PAGE_SIZE = 30;
const SCOPE_COLUMNS = { dealerId: "dealer_id", zoneId: "zone_id" };
const NEWEST_FIRST = { orderBy: "submitted_at DESC, number DESC", after: "<" };
const OLDEST_FIRST = { orderBy: "submitted_at, number", after: ">" };

// Not prepared: planned with its values, a filter that is null drops out. The inner
// query needs only the index, even when it must pass many orders of another status.
const pageSql = (scopeColumn, { orderBy, after }) => `
    SELECT id, number, dealer_id AS "dealerId", dealer_name AS "dealerName", status,
        total, paid_total AS "paidTotal", submitted_at AS "submittedAt"
    FROM orders
    WHERE number = ANY (ARRAY(
        SELECT number FROM orders
        WHERE ${scopeColumn} = $1
            AND ($2::text IS NULL OR status = $2)
            AND ($3::text IS NULL OR dealer_id = $3)
            AND ($4::timestamptz IS NULL OR submitted_at >= $4 AND submitted_at < $5)
            AND ($6::timestamptz IS NULL OR (submitted_at, number) ${after} ($6, $7))
        ORDER BY ${orderBy} LIMIT ${PAGE_SIZE + 1}))
    ORDER BY ${orderBy}`;

const cursorOf = row => `${row.submittedAt.getTime()}-${row.number}`;

const dateOrNull = time => (time === undefined ? null : new Date(time));

const readPage = async (pool, { user, now }, filter, direction) => {
    refuseFaults(findPeriodFaults(filter));
    const { field, value } = scopeOf(user);
    const { start, end } = filter.period ? boundsOf(filter, now()) : {};
    const [lastTime, lastNumber] = filter.cursor?.split("-").map(Number) ?? [];
    const { rows } = await pool.query(
        pageSql(SCOPE_COLUMNS[field], direction),
        [
            value,
            filter.status,
            filter.dealerId || null,
            ...[start, end, lastTime].map(dateOrNull),
            lastNumber,
        ],
    );
    return {
        orders: rows
            .slice(0, PAGE_SIZE)
            .map(row => ({ ...row, number: formatOrderNumber(row.number) })),
        next: rows.length > PAGE_SIZE ? cursorOf(rows[PAGE_SIZE - 1]) : null,
    };
};

export const listOrders = (pool, actor, filter) =>
    readPage(pool, actor, filter, NEWEST_FIRST);

export const listQueue = async (pool, actor, filter) => {
    requireRole(actor.user, "zi");
    const pending = { ...filter, status: "pending" };
    return readPage(pool, actor, pending, OLDEST_FIRST);
};

const countsSql = scopeColumn => `
    SELECT (SELECT count(*) FROM orders
            WHERE ${scopeColumn} = $1 AND status = 'pending')::int AS pending,
        coalesce(sum(count) FILTER (WHERE status = 'approved'), 0)::int AS approved,
        coalesce(sum(count) FILTER (WHERE status = 'cancelled'), 0)::int AS cancelled
    FROM decided_counts WHERE ${scopeColumn} = $1`;

export const countOrders = async (pool, user) => {
    const { field, value } = scopeOf(user);
    const { rows } = await pool.query(countsSql(SCOPE_COLUMNS[field]), [value]);
    return rows[0];
};
