import { countOf, quote } from "../AdminError.js";
import { groupBy } from "./groupBy.js";
import { unknownHeadings } from "./header.js";

/** As Excel heads its columns: A for 0, AA for 26. */
const lettersOf = at =>
    (at >= 26 ? lettersOf(Math.floor(at / 26) - 1) : "") +
    String.fromCharCode(65 + (at % 26));

const placeOf = ({ row, at }, header) => {
    if (at === undefined) {
        return `Row ${row}`;
    }
    const name = header.columns[at]?.name;
    return `Row ${row}, column ${lettersOf(at)}${name ? ` (${name})` : ""}`;
};

const inReadingOrder = (one, other) =>
    one.row - other.row || (one.at ?? -1) - (other.at ?? -1);

export const describeProblems = (problems, header) =>
    problems
        .toSorted(inReadingOrder)
        .map(problem => `${placeOf(problem, header)}: ${problem.message}.`)
        .concat(`${countOf(problems.length, "error")}. Nothing was imported.`)
        .join("\n");

/** The counts, after a line for anything in the file that might surprise. */
export const describeImport = (plan, kind, header) => {
    const { added, changed, unchanged, emptied } = plan;
    const ignored = unknownHeadings(header);
    return [
        header.row > 1 &&
            `Skipped ${countOf(header.row - 1, "row")} above the header.`,
        ignored.length > 0 &&
            `Ignored ${countOf(ignored.length, "unknown column")}: ${ignored.map(quote).join(", ")}.`,
        ...Array.from(
            groupBy(emptied, ({ name }) => name),
            ([name, cells]) =>
                `A blank cell emptied ${name} in ${countOf(cells.length, "row")}, starting at row ${cells[0].row}.`,
        ),
        `Imported ${kind.name}: ${added.length} added, ${changed.length} changed, ${unchanged} unchanged.`,
    ]
        .filter(Boolean)
        .join("\n");
};
