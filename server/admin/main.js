import { Command } from "commander";
import { migrate } from "../db/migrate.js";
import { AdminError } from "./AdminError.js";
import { withDatabase } from "./database.js";
import { addImportCommand } from "./import/command.js";
import { addUserCommands } from "./users/commands.js";

const program = new Command("npm run admin --")
    .description("Administer the Formash database that DATABASE_URL names.")
    .showHelpAfterError("Add --help to see how this command is used.");

program
    .command("migrate")
    .description("create the tables, or bring them up to date")
    .action(async () => {
        const applied = await withDatabase(migrate);
        applied.forEach(name => console.log(`Applied ${name}.`));
        console.log("The database is up to date.");
    });
addImportCommand(program);
addUserCommands(program);

try {
    await program.parseAsync();
} catch (error) {
    console.error(error instanceof AdminError ? error.message : error);
    process.exitCode = 1;
}
