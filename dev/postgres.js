import { userInfo } from "node:os";
import { createPool } from "../server/db/pool.js";

const LOCAL_DATABASE = "formash_dev";
const NO_SUCH_DATABASE = "3D000";

// The role is named because `pg` would take it from USER, which may be unset.
const localUrl = () =>
    `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/${LOCAL_DATABASE}`;

/** The database of `npm run dev`. Tests make theirs on the same server. */
export const devDatabaseUrl = () => process.env.DATABASE_URL || localUrl();

// Not through `URL`, which rejects a socket's address: postgres://me@/name?host=...
const urlOfDatabase = name =>
    devDatabaseUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

const queryOnce = async (url, sql) => {
    const pool = createPool(url);
    try {
        await pool.query(sql);
    } finally {
        await pool.end();
    }
};

const administer = sql => queryOnce(urlOfDatabase("postgres"), sql);

/** Gives the new database's address. Without a `template` it is empty. */
export const createDatabase = async (name, template = "template0") => {
    await administer(
        `CREATE DATABASE "${name}" TEMPLATE "${template}" ENCODING 'UTF8'`,
    );
    return urlOfDatabase(name);
};

export const dropDatabase = name =>
    administer(`DROP DATABASE IF EXISTS "${name}" WITH (FORCE)`);

/** Creates the local database if it is missing, but never one named by DATABASE_URL. */
export const reachDevDatabase = async () => {
    try {
        await queryOnce(devDatabaseUrl(), "SELECT 1");
    } catch (error) {
        if (error.code !== NO_SUCH_DATABASE || process.env.DATABASE_URL) {
            throw error;
        }
        await createDatabase(LOCAL_DATABASE);
    }
};
