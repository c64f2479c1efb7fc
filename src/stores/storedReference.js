import { ROW_SECTIONS } from "../../rules/reference.js";
import { openShelf } from "./shelf.js";

export const SECTIONS = [...ROW_SECTIONS, "stock"];

const INDEX = "index";

// A UTF-16 unit takes at most 3 bytes of UTF-8, so a chunk is under 500 KB.
const CHUNK_LENGTH = 160_000;

const chunksOf = (section, value) => {
    const chunks = [];
    let room = 0;
    for (const row of section === "stock" ? Object.entries(value) : value) {
        const length = JSON.stringify(row).length + 1;
        if (length > room) {
            chunks.push([]);
            room = CHUNK_LENGTH;
        }
        chunks[chunks.length - 1].push(row);
        room -= length;
    }
    return chunks;
};

const joinChunks = (section, chunks) => {
    const rows = [].concat(...chunks);
    return section === "stock" ? Object.fromEntries(rows) : rows;
};

const keyOf = (section, at) => `${section}/${at}`;

/**
 * One user's reference data on disk, as a `copy`: `{ data, cursor, ... }`. The
 * index holds all of it but the data, and how many rows each chunk has.
 */
export const openStoredReference = (device, userId) => {
    const shelf = openShelf(device, "reference", userId);
    let stored = { data: {}, chunkSizes: {} };

    // Each chunk is parsed as it arrives, so the screen is never held for long.
    const readSection = async (section, sizes) => {
        const chunks = await Promise.all(
            sizes.map((size, at) => shelf.read(keyOf(section, at))),
        );
        if (chunks.some((rows, at) => rows?.length !== sizes[at])) {
            throw new Error(`A chunk of ${section} does not match the index`);
        }
        return [section, joinChunks(section, chunks)];
    };

    /** Gives null when nothing is stored, or any part of it is unreadable. */
    const read = async () => {
        try {
            const index = await shelf.read(INDEX);
            if (!index) {
                return null;
            }
            const { chunkSizes, ...facts } = index;
            const sections = await Promise.all(
                SECTIONS.map(name => readSection(name, chunkSizes[name])),
            );
            stored = { data: Object.fromEntries(sections), chunkSizes };
            return { ...facts, data: stored.data };
        } catch {
            return null;
        }
    };

    const removeStaleChunks = async () => {
        const live = SECTIONS.flatMap(section =>
            stored.chunkSizes[section].map((size, at) => keyOf(section, at)),
        );
        const stale = (await shelf.keys()).filter(
            key => key !== INDEX && !live.includes(key),
        );
        if (stale.length > 0) {
            await shelf.remove(stale);
        }
    };

    /** Writes the changed sections and the index together. Await each call. */
    const write = async ({ data, ...facts }) => {
        const chunkSizes = { ...stored.chunkSizes };
        const chunkByKey = {};
        for (const section of SECTIONS) {
            if (data[section] !== stored.data[section]) {
                const chunks = chunksOf(section, data[section]);
                chunkSizes[section] = chunks.map(rows => rows.length);
                chunks.forEach((rows, at) => {
                    chunkByKey[keyOf(section, at)] = rows;
                });
            }
        }
        await shelf.write({ ...chunkByKey, [INDEX]: { ...facts, chunkSizes } });
        stored = { data, chunkSizes };
        await removeStaleChunks();
    };

    return { read, write, close: shelf.close };
};
