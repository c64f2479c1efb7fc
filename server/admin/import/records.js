// Reads the cells of each row, as far as that can be done without the database.
import { quote } from "../AdminError.js";
import { tidySpaces } from "../spelling.js";

const TOTAL = /^\P{L}*((grand|sub)?[ -]?totals?|(সর্ব)?মোট)(\s*:\P{L}*|\s*)$/iu;

const isTotalsRow = cells => {
    const hasLetter = cell => /\p{L}/u.test(cell);
    return (
        TOTAL.test(cells.find(hasLetter) ?? "") &&
        cells.filter(hasLetter).length === 1
    );
};

// A stray quote and a later inch mark make valid CSV of all that lies between them.
const holdsRows = (cell, { delimiter, headings }) =>
    cell.includes("\n") &&
    cell.split(delimiter).length >= Math.max(2, headings.length);

const findShapeProblem = (cells, header) => {
    const { headings, columns, delimiter } = header;
    if (cells.length > headings.length) {
        return {
            at: headings.length,
            message: `the row has ${cells.length} cells and the header ${headings.length}. Put quotes around any value that holds ${quote(delimiter)}`,
        };
    }
    const at = cells.findIndex(
        (cell, index) => !columns[index]?.isLong && holdsRows(cell, header),
    );
    if (at >= 0) {
        const message = `${quote(cells[at])} runs on into the next row. Look for a stray quote`;
        return { at, message };
    }
    return (
        isTotalsRow(cells) && { message: "this is a row of totals. Delete it" }
    );
};

const readCell = (text, column) => {
    if (text !== "") {
        const { value, problem } = column.read(text);
        return problem ? { message: `${quote(text)} ${problem}` } : { value };
    }
    if (!column.ifBlank) {
        return { message: "the cell is blank, and needs a value" };
    }
    return column.ifBlank === "empties" ? { value: column.initial } : {};
};

/**
 * Gives `{ records, problems }`. A record is `{ row, values, unread }`: what the
 * row sets, by column name, and the columns whose cells have a problem.
 */
export const readRecords = (rows, header) => {
    const records = [];
    const problems = [];
    for (const { row, cells } of rows) {
        const shapeProblem = findShapeProblem(cells, header);
        if (shapeProblem) {
            problems.push({ row, ...shapeProblem });
            continue;
        }
        const record = { row, values: {}, unread: [] };
        header.columns.forEach((column, at) => {
            const text = tidySpaces(cells[at] ?? "");
            if (column) {
                const { value, message } = readCell(text, column);
                record.values[column.name] = value;
                if (message) {
                    record.unread.push(column);
                    problems.push({ row, at, message });
                }
            } else if (text && !header.headings[at]) {
                const message = `${quote(text)} is in a column without a heading`;
                problems.push({ row, at, message });
            }
        });
        records.push(record);
    }
    return { records, problems };
};
