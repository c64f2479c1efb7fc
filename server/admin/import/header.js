import Papa from "papaparse";
import { AdminError, quote } from "../AdminError.js";
import { fold } from "../spelling.js";
import { describeKeys, namesOf } from "./kinds.js";

const DELIMITERS = [",", ";", "\t"];
const CHARACTERS_SEARCHED = 20_000;
const ROWS_SEARCHED = 50;

const foldHeading = text => fold(text).replace(/[-_.:*()]/g, "");

const columnHeaded = (heading, kind) => {
    const folded = foldHeading(heading);
    return kind.columns.find(({ name }) => name.toLowerCase() === folded);
};

/**
 * The header is the row that names the most columns, under whichever delimiter.
 * Counting delimiters instead would be misled by a title, or by 1,250.50.
 */
export const findHeader = (text, kind) => {
    const declared = /^"?sep=([,;|\t])/i.exec(text)?.[1];
    const candidates = (declared ? [declared] : DELIMITERS).flatMap(delimiter =>
        Papa.parse(text.slice(0, CHARACTERS_SEARCHED), {
            delimiter,
            newline: "\n",
            preview: ROWS_SEARCHED,
        }).data.map((cells, at) => {
            const headings = cells.map(cell => cell.replaceAll('"', "").trim());
            const columns = headings.map(one => columnHeaded(one, kind));
            const known = columns.filter(Boolean);
            return { row: at + 1, delimiter, headings, columns, known };
        }),
    );
    const [header] = candidates.sort(
        (one, other) =>
            other.known.length - one.known.length ||
            one.row - other.row ||
            other.headings.length - one.headings.length,
    );
    if (header.known.length === 0) {
        throw new AdminError(
            `The file has no header row for ${kind.name}. It should name the columns (${namesOf(kind.columns)}), with commas, semicolons or tabs between them.`,
        );
    }
    return header;
};

export const unknownHeadings = ({ headings, columns }) =>
    headings.filter((heading, at) => heading && !columns[at]);

export const findHeaderProblems = (header, kind) => {
    const { row, headings, columns } = header;
    const isAbsent = column => !columns.includes(column);
    // Few files have `active`, so its absence is no sign of a misspelling.
    const absent = kind.columns.filter(
        column => isAbsent(column) && column.name !== "active",
    );
    const problems = [];
    headings.forEach((heading, at) => {
        if (columns[at] && columns.indexOf(columns[at]) < at) {
            const message = `${quote(heading)} is in the header twice. Delete one of the two columns`;
            problems.push({ row, at, message });
        } else if (heading && !columns[at] && absent.length > 0) {
            const message = `${quote(heading)} is unknown, and may stand for a column that the file lacks (${namesOf(absent)}). Rename or delete it`;
            problems.push({ row, at, message });
        }
    });
    if (kind.keys.every(key => key.some(isAbsent))) {
        const message = `the header needs ${describeKeys(kind)}, to match rows by`;
        problems.push({ row, message });
    }
    return problems;
};

/** As where two files were joined, or a report has a header on each page. */
export const repeatsHeader = (cells, { columns }) =>
    columns.every(
        (column, at) =>
            !column ||
            foldHeading(cells[at] ?? "") === column.name.toLowerCase(),
    );
