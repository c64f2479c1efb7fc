export const changeRow = (rows, id, change) =>
    rows.map(row => (row.id === id ? { ...row, ...change } : row));

export const withoutRow = (rows, id) => rows.filter(row => row.id !== id);
