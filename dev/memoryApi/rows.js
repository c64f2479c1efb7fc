export const patchRow = (rows, id, patch) =>
    rows.map(row => (row.id === id ? { ...row, ...patch } : row));

export const sortedBy = (rows, keyOf) =>
    [...rows].sort((one, other) => {
        const [key, otherKey] = [keyOf(one), keyOf(other)];
        return Number(key > otherKey) - Number(key < otherKey);
    });

/** Unlike a counter, it repeats no id that a phone kept from an earlier run. */
export const randomId = () =>
    "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
        Math.floor(Math.random() * 16).toString(16),
    );
