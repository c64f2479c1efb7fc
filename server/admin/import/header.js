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
export const findHeader = (text, kind, declared) => {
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

// Such as "Stok", "Price", "Routing number" or "Is active".
const resembles = (heading, column) => {
    const [folded, name] = [heading, column.name].map(foldHeading);
    return (
        folded.startsWith(name.slice(0, 3)) ||
        folded.endsWith(name.slice(-4)) ||
        folded.includes(name)
    );
};

/** The absent columns that an unknown heading may have been meant for. */
const findMeanings = (heading, { known }, kind) => {
    const absent = kind.columns.filter(column => !known.includes(column));
    const alike = absent.filter(column => resembles(heading, column));
    // A file with only a key has no purpose unless the heading is one of ours.
    const hasOnlyKey = known.every(column => kind.keys[0].includes(column));
    const isPointless = hasOnlyKey && absent.some(one => one.isRequired);
    return alike.length === 0 && isPointless ? absent : alike;
};

const checkHeading = (at, header, kind) => {
    const heading = header.headings[at];
    const column = header.columns[at];
    if (column) {
        return (
            header.columns.indexOf(column) < at &&
            `${quote(heading)} is in the header twice. Delete one of the two columns`
        );
    }
    const meanings = heading ? findMeanings(heading, header, kind) : [];
    return (
        meanings.length > 0 &&
        `${quote(heading)} is unknown, and may stand for a column that the file lacks (${namesOf(meanings)}). Rename or delete it`
    );
};

export const findHeaderProblems = (header, kind) => {
    const { row, headings, known } = header;
    const hasKey = kind.keys.some(key => key.every(one => known.includes(one)));
    return [
        {
            row,
            message:
                !hasKey &&
                `the header needs ${describeKeys(kind)}, to match rows by`,
        },
        ...headings.map((_, at) => ({
            row,
            at,
            message: checkHeading(at, header, kind),
        })),
    ].filter(({ message }) => message);
};

/** As where two files were joined, or a report has a header on each page. */
export const repeatsHeader = (cells, { columns }) =>
    columns.every(
        (column, at) =>
            !column ||
            foldHeading(cells[at] ?? "") === column.name.toLowerCase(),
    );
