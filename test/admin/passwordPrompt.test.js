import assert from "node:assert/strict";
import { PassThrough } from "node:stream";
import { describe, it } from "node:test";
import { askPassword } from "../../server/admin/users/password.js";

const typeAtTerminal = keys => {
    const events = [];
    const input = Object.assign(new PassThrough(), {
        isTTY: true,
        setRawMode: isRaw => events.push(isRaw ? "<echo off>" : "<echo on>"),
    });
    const password = askPassword(input, { write: text => events.push(text) });
    input.write(keys);
    return { password, events };
};

describe("the password prompt", () => {
    it("asks twice with the echo off", async () => {
        const { password, events } = typeAtTerminal("open sesame\r".repeat(2));
        assert.equal(await password, "open sesame");
        assert.equal(
            events.join(""),
            "<echo off>Password: \nAgain: \n<echo on>",
        );
    });

    it("refuses two passwords that differ", () =>
        assert.rejects(
            typeAtTerminal("open sesame\ropen sesami\r").password,
            /differ/,
        ));

    it("gives up at Ctrl-C", () =>
        assert.rejects(
            typeAtTerminal("open sesame\x03").password,
            /No password was given/,
        ));
});
