// Files and options name other rows by code or name. The database wants their ids.
import { quote } from "../AdminError.js";
import { fold } from "../spelling.js";
import { groupBy } from "./groupBy.js";
import { KINDS, labelOf } from "./kinds.js";
import { loadRows } from "./store.js";

/** Gives a reader, like those of cells.js, whose value is the id of the row named. */
export const loadIdReader = async (client, kind) => {
    const label = labelOf(kind);
    const rows = await loadRows(client, kind, [label]);
    const byLabel = groupBy(rows, row => fold(row[label.name]));
    return text => {
        const matches = byLabel.get(fold(text)) ?? [];
        if (matches.length === 1) {
            return { value: matches[0].id };
        }
        return {
            problem:
                matches.length === 0
                    ? `is not the ${label.name} of any of the ${kind.name}. Check its spelling, or import ${kind.name} first`
                    : `matches ${matches.length} ${kind.name} that are spelt alike. Rename all but one in SQL`,
        };
    };
};

// A code may hold a space, so a space divides only what is not a code.
const splitList = (text, readId) =>
    text
        .split(/ ?[,;|] ?/)
        .flatMap(part => (readId(part).problem ? part.split(" ") : part))
        .filter(Boolean);

/** Replaces each name in the records with an id, and gives the problems. */
export const resolveLinks = async (client, records, header) => {
    const problems = [];
    for (const column of header.known.filter(({ names }) => names)) {
        const at = header.columns.indexOf(column);
        const readId = await loadIdReader(client, KINDS[column.names]);
        for (const { row, values, unread } of records) {
            const idOf = name => {
                const { value, problem } = readId(name);
                if (problem) {
                    const message = `${quote(name)} ${problem}`;
                    problems.push({ row, at, message });
                    unread.push(column);
                }
                return value;
            };
            const text = values[column.name];
            if (text !== undefined) {
                values[column.name] = column.joinTable
                    ? [...new Set(splitList(text, readId).map(idOf))]
                    : idOf(text);
            }
        }
    }
    return problems;
};
