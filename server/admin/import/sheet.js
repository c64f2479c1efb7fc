// Turns a file into rows of cells. A problem is `{ row, at, message }`: rows are
// numbered as Excel numbers them, and `at` is a cell's index, if one is to blame.
import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { getSystemErrorMap } from "node:util";
import Papa from "papaparse";
import { LIMITS } from "../../../rules/limits.js";
import { AdminError } from "../AdminError.js";
import { findHeader, repeatsHeader } from "./header.js";

export const FILE_LIMIT = `${LIMITS.importBytes / 2 ** 20} MB`;

// Excel obeys this first line, and does not show it as a row.
const SEPARATOR_LINE = /^"?sep=([,;|\t]).*\n/i;

const BROKEN_QUOTE =
    'a quote opens this cell and does not end it, so the rest of the file cannot be read. Inside quotes, write a quote twice: "12"" tile"';

const readBytes = async path => {
    const stream = createReadStream(path, { end: LIMITS.importBytes });
    const bytes = await buffer(stream).catch(({ errno }) => {
        const [, cause] = getSystemErrorMap().get(errno);
        throw new AdminError(`Cannot read ${path}: ${cause}.`);
    });
    if (bytes.length > LIMITS.importBytes) {
        throw new AdminError(
            `The file is above the limit of ${FILE_LIMIT}. Split it into smaller ones.`,
        );
    }
    return bytes;
};

const decode = bytes => {
    try {
        return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    } catch {
        throw new AdminError(
            'The file is not valid UTF-8 text. In Excel, choose Save As and then "CSV UTF-8".',
        );
    }
};

// In `a, "b"` Papa Parse would take the quotes for part of the text.
const dropSpacesBeforeQuotes = (text, delimiter) => {
    const quotedCell = new RegExp(
        `(^|[${delimiter}\n]) *("[^"]*(?:""[^"]*)*")`,
        "g",
    );
    return text.includes(' "') ? text.replace(quotedCell, "$1$2") : text;
};

const splitRows = (text, header) => {
    const format = { delimiter: header.delimiter, newline: "\n" };
    const rows = [];
    const problems = [];
    let row = 0;
    let rowStart = 0;
    const step = ({ data: cells, errors: [error], meta }, parser) => {
        row += 1;
        if (error) {
            const upToQuote = text.slice(rowStart, error.index);
            const at = Papa.parse(upToQuote, format).data[0].length - 1;
            problems.push({ row, at, message: BROKEN_QUOTE });
            parser.abort();
        } else if (
            row > header.row &&
            cells.some(cell => cell.trim()) &&
            !repeatsHeader(cells, header)
        ) {
            rows.push({ row, cells });
        }
        rowStart = meta.cursor;
    };
    Papa.parse(text, { ...format, step, fastMode: false });
    return { rows, problems };
};

/** Gives `{ header, rows, problems }`, without titles and empty rows. */
export const readSheet = async (path, kind) => {
    const whole = decode(await readBytes(path)).replace(/\r\n?/g, "\n");
    const text = whole.replace(SEPARATOR_LINE, "");
    if (text.trim() === "") {
        throw new AdminError("The file is empty.");
    }
    const header = findHeader(text, kind, SEPARATOR_LINE.exec(whole)?.[1]);
    return {
        header,
        ...splitRows(dropSpacesBeforeQuotes(text, header.delimiter), header),
    };
};
