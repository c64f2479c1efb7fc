const isSame = (value, stored) =>
    Array.isArray(value)
        ? value.length === stored.length &&
          value.every(id => stored.includes(id))
        : value === stored;

const newRowOf = (values, kind) => {
    const row = {};
    for (const { name, initial } of kind.columns) {
        row[name] = values[name] ?? initial;
    }
    return row;
};

/**
 * What an import is to write: the rows `added` and `changed`, a count of those
 * `unchanged`, and the cells that `emptied` a stored value, as `{ row, name }`.
 */
export const planChanges = (pairs, kind) => {
    const plan = { added: [], changed: [], unchanged: 0, emptied: [] };
    for (const { row, values, key, stored } of pairs) {
        if (!stored) {
            plan.added.push(newRowOf(values, kind));
            continue;
        }
        // The key keeps its stored spelling, so a stock file changes only stock.
        const differing = kind.columns.filter(
            column =>
                values[column.name] !== undefined &&
                !(key.includes(column) && stored[column.name]) &&
                !isSame(values[column.name], stored[column.name]),
        );
        if (differing.length === 0) {
            plan.unchanged += 1;
            continue;
        }
        const changed = { ...stored };
        for (const { name, ifBlank, initial } of differing) {
            changed[name] = values[name];
            if (ifBlank === "empties" && values[name] === initial) {
                plan.emptied.push({ row, name });
            }
        }
        plan.changed.push(changed);
    }
    return plan;
};
