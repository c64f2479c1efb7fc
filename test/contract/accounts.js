import assert from "node:assert/strict";
import { it } from "node:test";
import { createSmallCompany, PASSWORD } from "../support/smallCompany.js";
import { assertRefused } from "./assertRefused.js";

export const accountCases = world => {
    const signIn = (employeeId, password = PASSWORD) =>
        world.api.signIn({ employeeId, password });
    const change = (currentPassword, newPassword) =>
        world.rahim.changePassword({ currentPassword, newPassword });

    it("gives each user a working token and their profile", async () => {
        for (const { password, ...profile } of createSmallCompany().users) {
            const { token, user } = await signIn(profile.employeeId);
            assert.deepEqual(user, profile);
            const reference = await world.api.withToken(token).getReference();
            assert.deepEqual(reference.user, profile);
        }
    });

    it("ignores an ID's case, outer spaces and digit script", async () => {
        assert.equal((await signIn(" d-১ ")).user.id, "rahim");
    });

    it("never alters a password", async () => {
        for (const typed of [`${PASSWORD} `, PASSWORD.toUpperCase(), ""]) {
            await assertRefused(signIn("D-1", typed), "401 invalidCredentials");
        }
    });

    it("answers an unknown ID as it does a wrong password", async () => {
        const [unknown, wrong] = await Promise.all(
            [signIn("D-404"), signIn("D-1", "wrong")].map(call =>
                assertRefused(call, "401 invalidCredentials"),
            ),
        );
        assert.deepEqual(unknown.toJSON(), wrong.toJSON());
        assert.equal(wrong.message, "Invalid ID or password");
    });

    it("signs out one session and not the user's others", async () => {
        const otherPhone = world.api.withToken((await signIn("D-1")).token);
        await world.rahim.signOut();
        await assertRefused(world.rahim.countOrders(), "401 sessionExpired");
        assert.equal((await otherPhone.countOrders()).pending, 0);
    });

    it("changes a password, and ends only that user's other sessions", async () => {
        const otherPhone = world.api.withToken((await signIn("D-1")).token);
        await change(PASSWORD, "নতুন পাসওয়ার্ড");

        await assertRefused(otherPhone.countOrders(), "401 sessionExpired");
        await assert.doesNotReject(world.rahim.countOrders());
        await assert.doesNotReject(world.karim.countOrders());
        await assertRefused(signIn("D-1"), "401 invalidCredentials");
        await assert.doesNotReject(signIn("D-1", "নতুন পাসওয়ার্ড"));
    });

    it("refuses a password change by field, and keeps the session", async () => {
        await assertRefused(
            change("wrong", "long enough"),
            "422 currentPassword wrongPassword",
        );
        await assertRefused(
            change(PASSWORD, "seven77"),
            "422 newPassword tooShort",
        );
        await assertRefused(
            change(PASSWORD, PASSWORD),
            "422 newPassword samePassword",
        );
        await assert.doesNotReject(world.rahim.countOrders());
    });
};
