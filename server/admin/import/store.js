// The names of tables and fields come from kinds.js. Values travel as parameters.
const ROWS_PER_STATEMENT = 5000;

/**
 * Imports of one kind take turns. Orders lock products row by row, which would
 * deadlock with a bulk update, so an import of products holds them off too.
 */
export const lockTable = (client, { table }) => {
    const mode = table === "products" ? "EXCLUSIVE" : "SHARE ROW EXCLUSIVE";
    return client.query(`LOCK TABLE ${table} IN ${mode} MODE`);
};

const selectionOf = ({ name, field, joinTable }) => {
    const source = joinTable
        ? `ARRAY(SELECT ${joinTable.to} FROM ${joinTable.table} WHERE ${joinTable.from} = stored.id)`
        : field;
    return `${source} AS "${name}"`;
};

/** Every row's `id`, and its values by column name. */
export const loadRows = async (client, { table }, columns) => {
    const { rows } = await client.query(
        `SELECT id, ${columns.map(selectionOf)} FROM ${table} stored`,
    );
    return rows;
};

/** Runs a statement that reads rows from the JSON in $1, a batch at a time. */
const sendRows = async (client, statement, columns, rows) => {
    const toFields = row => {
        const fields = { id: row.id };
        columns.forEach(({ name, field }) => (fields[field] = row[name]));
        return fields;
    };
    for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
        const batch = rows.slice(from, from + ROWS_PER_STATEMENT).map(toFields);
        await client.query(statement, [JSON.stringify(batch)]);
    }
};

const replaceJoins = async (client, columns, rows) => {
    for (const { name, joinTable } of columns.filter(one => one.joinTable)) {
        const { table, from, to } = joinTable;
        await client.query(`DELETE FROM ${table} WHERE ${from} = ANY($1)`, [
            rows.map(({ id }) => id),
        ]);
        await client.query(
            `INSERT INTO ${table} (${from}, ${to})
            SELECT * FROM unnest($1::text[], $2::text[])`,
            [
                rows.flatMap(row => row[name].map(() => row.id)),
                rows.flatMap(row => row[name]),
            ],
        );
    }
};

const ownColumns = columns => columns.filter(({ joinTable }) => !joinTable);

export const insertRows = async (client, { table, columns }, newRows) => {
    const { rows: ids } = await client.query(
        "SELECT nextval('row_ids') AS id FROM generate_series(1, $1)",
        [newRows.length],
    );
    const rows = newRows.map((row, at) => ({ id: ids[at].id, ...row }));
    const fields = ownColumns(columns).map(({ field }) => field);
    await sendRows(
        client,
        `INSERT INTO ${table} (id, ${fields})
        SELECT id, ${fields} FROM json_populate_recordset(NULL::${table}, $1)`,
        ownColumns(columns),
        rows,
    );
    await replaceJoins(client, columns, rows);
};

export const updateRows = async (client, { table }, columns, rows) => {
    const assignments = ownColumns(columns).map(
        ({ field }) => `${field} = given.${field}`,
    );
    await sendRows(
        client,
        `UPDATE ${table} stored SET ${assignments}
        FROM json_populate_recordset(NULL::${table}, $1) given
        WHERE stored.id = given.id`,
        ownColumns(columns),
        rows,
    );
    await replaceJoins(client, columns, rows);
};
