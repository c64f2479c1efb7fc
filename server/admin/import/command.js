import { resolve } from "node:path";
import { Argument } from "commander";
import { withDatabase } from "../database.js";
import { importFile } from "./importFile.js";
import { describeKeys, KINDS, labelOf } from "./kinds.js";
import { FILE_LIMIT } from "./sheet.js";

const NAME_WIDTH = 14;

const describeLink = ({ name, names, joinTable }) =>
    `${name}: the ${labelOf(KINDS[names]).name} of ${joinTable ? "each of its" : "one of the"} ${names}`;

const describeKind = kind =>
    `  ${kind.name.padEnd(NAME_WIDTH)}` +
    [
        kind.columns
            .map(({ name, isRequired }) => (isRequired ? name : `[${name}]`))
            .join(", "),
        ...kind.columns.filter(({ names }) => names).map(describeLink),
        `matched by ${describeKeys(kind)}`,
    ].join(`\n${" ".repeat(NAME_WIDTH + 4)}`);

const HELP = `
Kinds and their columns, in the order to import them. A new row needs those
that are not in brackets.

${Object.values(KINDS).map(describeKind).join("\n")}

Rows and columns that the file leaves out stay as they are, so a products file
with only code and stock updates just that. To retire a row, set active to "no".
If any row has an error, nothing is imported.

Example:
  npm run admin -- import products products.csv`;

// npm runs a script in the project's root, and keeps in INIT_CWD where it was typed.
const typedIn = ({ npm_lifecycle_event: script, INIT_CWD } = process.env) =>
    (script === "admin" && INIT_CWD) || ".";

export const addImportCommand = program =>
    program
        .command("import")
        .description("add and change reference data from a CSV file")
        .addArgument(
            new Argument("<kind>", "what the file holds").choices(
                Object.keys(KINDS),
            ),
        )
        .argument("<file>", `a CSV file in UTF-8, of up to ${FILE_LIMIT}`)
        .addHelpText("after", HELP)
        .action(async (kind, file) => {
            const path = resolve(typedIn(), file);
            console.log(
                await withDatabase(pool => importFile(pool, KINDS[kind], path)),
            );
        });
