// Raise a version only together with code that still reads the one before it.
const FORMATS = {
    session: 1,
    prefs: 1,
    drafts: 1,
    reference: 1,
    history: 1,
    habits: 1,
};

export const encode = (kind, value) =>
    JSON.stringify({ format: FORMATS[kind], value });

/** Throws on damaged text, and on a format that this release doesn't know. */
export const decode = (kind, text) => {
    const { format, value } = JSON.parse(text);
    if (format !== FORMATS[kind]) {
        throw new Error(`Cannot read ${kind} of format ${format}`);
    }
    return value;
};
