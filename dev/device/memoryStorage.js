// Android saves a value of any size, but cannot read back a large one.
const MAX_READABLE_BYTES = 1024 * 1024;

/**
 * Named key-value stores with async-storage's functions. For tests:
 *   entriesOf(name)   a store's Map, to look into or to damage
 *   failWhen(test)    rejects each call for which `test({name, isWrite, keys})`
 *                     holds, until `failWhen(null)`
 */
export const createMemoryStorage = () => {
    const entriesByName = new Map();
    let shouldFail = null;

    const entriesOf = name => {
        if (!entriesByName.has(name)) {
            entriesByName.set(name, new Map());
        }
        return entriesByName.get(name);
    };

    const open = name => {
        const entries = entriesOf(name);
        const check = (isWrite, keys) => {
            if (shouldFail?.({ name, isWrite, keys })) {
                throw new Error(`The store "${name}" failed`);
            }
        };
        const read = key => {
            const value = entries.get(key) ?? null;
            if (value && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
                throw new Error(`The value of "${key}" is too large to read`);
            }
            return value;
        };
        const getMany = async keys => {
            check(false, keys);
            return Object.fromEntries(keys.map(key => [key, read(key)]));
        };
        const setMany = async values => {
            check(true, Object.keys(values));
            Object.entries(values).forEach(entry => entries.set(...entry));
        };
        const removeMany = async keys => {
            check(true, keys);
            keys.forEach(key => entries.delete(key));
        };

        return {
            getMany,
            setMany,
            removeMany,
            getItem: async key => (await getMany([key]))[key],
            setItem: (key, value) => setMany({ [key]: value }),
            removeItem: key => removeMany([key]),
            getAllKeys: async () => {
                check(false, []);
                return [...entries.keys()];
            },
        };
    };

    return {
        open,
        entriesOf,
        failWhen: test => {
            shouldFail = test;
        },
    };
};
