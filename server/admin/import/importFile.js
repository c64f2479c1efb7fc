import { inTransaction } from "../../db/transaction.js";
import { AdminError } from "../AdminError.js";
import { planChanges } from "./changes.js";
import { findHeaderProblems } from "./header.js";
import { resolveLinks } from "./links.js";
import { matchRecords } from "./match.js";
import { readRecords } from "./records.js";
import { describeImport, describeProblems } from "./report.js";
import { readSheet } from "./sheet.js";
import { insertRows, loadRows, lockTable, updateRows } from "./store.js";

/** Imports all of a file and says what changed, or imports none and lists every error. */
export const importFile = async (pool, kind, path) => {
    const { header, rows, problems } = await readSheet(path, kind);
    const refuseAny = (...more) => {
        const all = problems.concat(...more);
        if (all.length > 0) {
            throw new AdminError(describeProblems(all, header));
        }
    };

    const headerProblems = findHeaderProblems(header, kind);
    if (headerProblems.length > 0 || rows.length === 0) {
        refuseAny(headerProblems);
        throw new AdminError("The file has no rows below its header.");
    }
    // Cells are read before the lock is taken, so that orders wait less.
    const { records, problems: cellProblems } = readRecords(rows, header);
    const linkProblems = await resolveLinks(pool, records, header);
    const columns = [...new Set([...kind.keys.flat(), ...header.known])];

    return inTransaction(pool, async client => {
        await lockTable(client, kind);
        const storedRows = await loadRows(client, kind, columns);
        const match = matchRecords(records, storedRows, kind, header);
        refuseAny(cellProblems, linkProblems, match.problems);

        const plan = planChanges(match.pairs, kind);
        await updateRows(client, kind, columns, plan.changed);
        await insertRows(client, kind, plan.added);
        return describeImport(plan, kind, header);
    });
};
