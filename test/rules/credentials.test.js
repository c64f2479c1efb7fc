import assert from "node:assert/strict";
import { test } from "node:test";
import {
    findPasswordFaults,
    normaliseEmployeeId,
} from "../../rules/credentials.js";
import { inBrief } from "./support/company.js";

const faultsOf = (newPassword, currentPassword = "the old one") =>
    inBrief(findPasswordFaults({ currentPassword, newPassword }));

test("an employee ID ignores case, outer spaces and the script of its digits", () => {
    assert.equal(normaliseEmployeeId(" d-০০১7\n"), "D-0017");
});

test("a new password has from 8 to 1000 characters, where an emoji is one", () => {
    for (const character of ["x", "ক", "🚚"]) {
        assert.deepEqual(
            [7, 8, 1000, 1001].map(length =>
                faultsOf(character.repeat(length)),
            ),
            [["newPassword tooShort"], [], [], ["newPassword tooLong"]],
        );
    }
});

test("a new password differs from the current one, if only by case or a space", () => {
    assert.deepEqual(faultsOf("the old one"), ["newPassword samePassword"]);
    assert.deepEqual(faultsOf("The old one"), []);
    assert.deepEqual(faultsOf("the old one "), []);
});

test("the current password is required, and spaces count as one", () => {
    assert.deepEqual(faultsOf("the new one", ""), ["currentPassword required"]);
    assert.deepEqual(faultsOf("the new one", "        "), []);
});
