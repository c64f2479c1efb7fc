import { createHash } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";

// Argon2id with 19 MiB and two passes.
const COST = { memoryCost: 19456, timeCost: 2, parallelism: 1 };

export const hashPassword = password => hash(password, COST);

/** With no hash it does the same work, so the time gives away no employee ID. */
export const isRightPassword = (passwordHash, password) =>
    passwordHash
        ? verify(passwordHash, password)
        : hashPassword(password).then(() => false);

/** A quick hash, for what is looked up and must not be stored as it is. */
export const digestOf = text => createHash("sha256").update(text).digest();
