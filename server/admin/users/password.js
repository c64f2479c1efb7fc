import { randomInt } from "node:crypto";
import { createInterface } from "node:readline";
import { checkNewPassword } from "../../../rules/credentials.js";
import { AdminError } from "../AdminError.js";

// It is read out and typed on a phone, so it has one case and no look-alikes.
const ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789";

const drawGroup = () =>
    Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join(
        "",
    );

/** Such as "k7mp-3xwd-r9fe", which is 59 bits. */
export const generatePassword = () =>
    Array.from({ length: 3 }, drawGroup).join("-");

const requireSound = password => {
    const fault = checkNewPassword(password);
    if (fault) {
        const bound = fault.min ? `least ${fault.min}` : `most ${fault.max}`;
        throw new AdminError(`A password has at ${bound} characters.`);
    }
};

/** Asks twice at a terminal. From a pipe, it takes the first line. */
export const askPassword = async (
    input = process.stdin,
    prompts = process.stderr,
) => {
    // With no output of its own, readline echoes nothing.
    const reader = createInterface({
        input,
        terminal: input.isTTY,
        historySize: 0,
    });
    const lines = reader[Symbol.asyncIterator]();
    const show = text => input.isTTY && prompts.write(text);
    const ask = async prompt => {
        show(prompt);
        const { value, done } = await lines.next();
        show("\n");
        if (done) {
            throw new AdminError("No password was given.");
        }
        return value;
    };
    try {
        const password = await ask("Password: ");
        requireSound(password);
        if (input.isTTY && (await ask("Again: ")) !== password) {
            throw new AdminError("The two passwords differ.");
        }
        return password;
    } finally {
        reader.close();
    }
};
