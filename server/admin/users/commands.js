import { inTransaction } from "../../db/transaction.js";
import { AdminError } from "../AdminError.js";
import { withDatabase } from "../database.js";
import {
    addUser,
    changeUser,
    disableUser,
    enableUser,
    resetPassword,
} from "./accounts.js";
import {
    askPasswordOption,
    employeeIdArgument,
    profileOptions,
} from "./options.js";
import { askPassword, generatePassword } from "./password.js";

const SESSIONS_ENDED = "Their sessions have ended.";

const run = (edit, ...details) =>
    withDatabase(pool =>
        inTransaction(pool, client => edit(client, ...details)),
    );

const choosePassword = options =>
    options.askPassword ? askPassword() : generatePassword();

const showIfGenerated = (password, options) => {
    if (!options.askPassword) {
        console.log(`Password: ${password}`);
    }
};

const add = async (employeeId, options) => {
    const password = await choosePassword(options);
    await run(addUser, employeeId, options, password);
    console.log(`Added ${employeeId}.`);
    showIfGenerated(password, options);
};

const change = async (employeeId, options) => {
    if (Object.keys(options).length === 0) {
        throw new AdminError("Say what to change. --help lists the options.");
    }
    const endedSessions = await run(changeUser, employeeId, options);
    console.log(`Changed ${employeeId}.`);
    if (endedSessions) {
        console.log(SESSIONS_ENDED);
    }
};

const reset = async (employeeId, options) => {
    const password = await choosePassword(options);
    const isEnabled = await run(resetPassword, employeeId, password);
    console.log(`Reset the password of ${employeeId}.`);
    console.log(isEnabled ? SESSIONS_ENDED : "They are still disabled.");
    showIfGenerated(password, options);
};

const disable = async employeeId => {
    await run(disableUser, employeeId);
    console.log(`Disabled ${employeeId}.`);
    console.log(SESSIONS_ENDED);
};

const enable = async employeeId => {
    await run(enableUser, employeeId);
    console.log(`Enabled ${employeeId}.`);
};

const COMMANDS = {
    add: {
        about: "add a user, and print their password",
        options: [...profileOptions({ isNew: true }), askPasswordOption()],
        action: add,
    },
    change: {
        about: "change what the options name; a new role, dealer or zone ends the user's sessions",
        options: profileOptions({ isNew: false }),
        action: change,
    },
    "reset-password": {
        about: "give a user a new password, and end their sessions",
        options: [askPasswordOption()],
        action: reset,
    },
    disable: {
        about: "stop a user from signing in, and end their sessions",
        action: disable,
    },
    enable: { about: "let a disabled user sign in again", action: enable },
};

export const addUserCommands = program => {
    const user = program
        .command("user")
        .description("add and change users, reset passwords, disable users");
    for (const [name, { about, options, action }] of Object.entries(COMMANDS)) {
        const command = user
            .command(name)
            .description(about)
            .addArgument(employeeIdArgument())
            .action(action);
        options?.forEach(option => command.addOption(option));
    }
};
