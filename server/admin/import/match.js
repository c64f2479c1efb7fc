// Pairs each record of a file with the stored row that it stands for, if any.
import { quote } from "../AdminError.js";
import { RETYPE_AS_TEXT } from "./cells.js";
import { groupBy } from "./groupBy.js";
import { describeKeys, namesOf } from "./kinds.js";

const isFilled = (key, values) => key.every(({ name }) => values[name]);

/** One text for each key that the row fills, the best first. Ids are not folded. */
const identitiesOf = (values, kind) =>
    kind.keys
        .filter(key => isFilled(key, values))
        .map(key =>
            key
                .map(({ name, names, fold }) =>
                    names ? values[name] : fold(values[name]),
                )
                .join("\n"),
        );

// A branch is also found by name when only one side has its routing number.
const createFinder = (storedRows, kind) => {
    const indexAt = rank =>
        groupBy(storedRows, stored => identitiesOf(stored, kind)[rank]);
    const [byBest, byNext] = kind.keys.map((_, rank) => indexAt(rank));
    return ([best, next]) =>
        byBest.get(best) ?? byBest.get(next) ?? byNext?.get(best) ?? [];
};

const pairRecords = (records, storedRows, kind, report) => {
    const findStored = createFinder(storedRows, kind);
    const firstRows = new Map();
    const pairs = [];
    for (const { row, values, unread } of records) {
        const isUnread = key => key.some(column => unread.includes(column));
        const key =
            kind.keys.find(one => isUnread(one) || isFilled(one, values)) ??
            kind.keys[0];
        if (isUnread(key)) {
            continue;
        }
        const identities = identitiesOf(values, kind);
        const [identity] = identities;
        const [stored, ...others] = findStored(identities);
        const pair = { row, values, key, identity, stored };
        const firstRow = firstRows.get(identity) ?? firstRows.get(stored);
        if (!identity) {
            report(pair, "the cell is blank, so the row cannot be matched");
        } else if (others.length > 0) {
            const fix =
                key === kind.keys[0]
                    ? "Rename all but one in SQL"
                    : `Give its ${namesOf(kind.keys[0])}`;
            report(
                pair,
                `${others.length + 1} stored ${kind.name} have this ${namesOf(key, " and ")}. ${fix}`,
            );
        } else if (firstRow) {
            report(
                pair,
                `repeats row ${firstRow}. Rows are matched by ${describeKeys(kind)}, whatever the case or spacing`,
            );
        } else {
            firstRows.set(identity, row).set(stored ?? identity, row);
            pairs.push(pair);
        }
    }
    return pairs;
};

/** The stored rows that the file leaves out, by what Excel makes of their key: 0017 by 17. */
const indexWithoutZeros = (storedRows, pairs, kind) => {
    const paired = new Set(pairs.map(({ stored }) => stored));
    return groupBy(
        storedRows.filter(stored => !paired.has(stored)),
        stored =>
            identitiesOf(stored, kind)[0].replace(/(?<=^|\n)0+(?=\d+$)/, ""),
    );
};

/** Gives `{ pairs, problems }`. A pair has `values`, and `stored` unless it is new. */
export const matchRecords = (records, storedRows, kind, header) => {
    const problems = [];
    const report = ({ row, key }, message) =>
        problems.push({ row, at: header.columns.indexOf(key.at(-1)), message });

    const pairs = pairRecords(records, storedRows, kind, report);
    const withoutZeros = indexWithoutZeros(storedRows, pairs, kind);
    const lacking = kind.columns.filter(
        column => column.isRequired && !header.known.includes(column),
    );
    for (const pair of pairs.filter(({ stored }) => !stored)) {
        const { name } = pair.key.at(-1);
        const [original] = withoutZeros.get(pair.identity) ?? [];
        if (original) {
            report(
                pair,
                `${quote(pair.values[name])} looks like the stored ${quote(original[name])} without its leading zeros. ${RETYPE_AS_TEXT}, or list both if they are two`,
            );
        } else if (lacking.length > 0) {
            report(
                pair,
                `${quote(pair.values[name])} is not among the stored ${kind.name}. To add it, the file also needs ${namesOf(lacking)}`,
            );
        }
    }
    return { pairs, problems };
};
