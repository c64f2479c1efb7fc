// Seeded queries with known right answers, `{kind, text, must, may}`, for any catalogue.
// `must` holds the ids that have to be found, and `may` others that are fair to show (the word
// occurs inside a longer one, say). Both come from brute force, sharing no code with the search.
import { precompose } from "../../dev/demo/catalogue.js";
import { createRandom } from "../../dev/demo/random.js";
import { toBanglaDigits } from "../../rules/typedNumbers.js";

const JOINERS = /\u200c|\u200d/g;
const BANGLA_WORD = /[\u0980-\u09e3](?:[\u0980-\u09e3]|\u200c|\u200d)*/g;
const unique = list => Array.from(new Set(list));
const bare = code => code.toLowerCase().replace(/[^a-z0-9]/g, "");
const segments = code => code.match(/[A-Za-z]+|\d+/g) ?? [];
const canonical = text =>
    text.replace(JOINERS, "").normalize("NFC").toLowerCase();

const describe = product => {
    const nameBn = product.nameBn ?? "";
    const text = canonical(`${product.nameEn} ${nameBn}`);
    const size = /(?:^|[ (])(\d+)"? ?[x×] ?(\d+)(?![\d./-])/i.exec(
        product.nameEn,
    );
    return {
        id: product.id,
        code: product.code,
        bareCode: bare(product.code),
        text,
        words: text.match(/[a-z]+|[\u0980-\u09e3]+/g) ?? [],
        english: unique(product.nameEn.toLowerCase().match(/[a-z]{3,}/g) ?? []),
        bangla: unique(nameBn.match(BANGLA_WORD) ?? []).filter(
            word => word.length >= 3,
        ), // as stored
        size: size && `${size[1]}x${size[2]}`,
    };
};

/** One letter added, dropped, changed, or swapped with its neighbour. */
const oneEditApart = (a, b) => {
    if (a === b || Math.abs(a.length - b.length) > 1) return false;
    let i = 0;
    while (a[i] === b[i]) i++;
    const sameFrom = (x, y) => a.slice(i + x) === b.slice(i + y);
    return (
        sameFrom(1, 1) ||
        sameFrom(1, 0) ||
        sameFrom(0, 1) ||
        (a[i] === b[i + 1] && a[i + 1] === b[i] && sameFrom(2, 2))
    );
};

const answer = (rows, text, isMust, isMay = () => false) => {
    const query = { text, must: [], may: [] };
    for (const row of rows) {
        if (isMust(row)) query.must.push(row.id);
        else if (isMay(row)) query.may.push(row.id);
    }
    return query.must.length > 0 && query;
};

const wholeCode = (rows, row, text) =>
    answer(rows, text, other => other.bareCode === row.bareCode);

const allWords = (rows, typed, fits = (word, wanted) => word === wanted) => {
    const wanted = typed.map(canonical);
    return (
        typed.length > 0 &&
        answer(
            rows,
            typed.join(" "),
            other =>
                wanted.every(each =>
                    other.words.some(word => fits(word, each)),
                ),
            other => wanted.every(each => other.text.includes(each)),
        )
    );
};

/** Two of the row's Bangla words, the first encoded otherwise than it is stored. */
const respelled = (row, rows, random, spellings) => {
    const options = row.bangla.flatMap(word =>
        spellings(word)
            .filter(s => s !== word)
            .map(s => [word, s]),
    );
    if (options.length === 0) return false;
    const [stored, typed] = random.pick(options);
    return allWords(rows, [
        typed,
        ...random.sample(
            row.bangla.filter(each => each !== stored),
            1,
        ),
    ]);
};

// Each maker builds a query from one product, or returns false if that product doesn't suit.
const MAKERS = {
    codeExact: (row, rows) => wholeCode(rows, row, row.code),

    codePunctuation(row, rows, random) {
        const text = segments(row.code)
            .join(random.pick(["", "", " ", " ", "-", "/", "."]))
            .toLowerCase();
        return text !== row.code.toLowerCase() && wholeCode(rows, row, text);
    },

    codePrefix(row, rows, random) {
        if (row.code.length < 5) return false;
        const text = row.code.slice(0, random.int(4, row.code.length - 1));
        const wanted = bare(text);
        return answer(
            rows,
            text,
            other => other.bareCode.startsWith(wanted),
            other =>
                other.bareCode.includes(wanted) || other.text.includes(wanted),
        );
    },

    codeInside(row, rows, random) {
        const parts = Array.from(row.code.matchAll(/[A-Za-z]+|\d+/g));
        let text = row.code.slice(-4);
        if (parts.length > 2) {
            const first = random.int(1, parts.length - 1);
            const last = parts[random.int(first, parts.length - 1)];
            text = row.code.slice(
                parts[first].index,
                last.index + last[0].length,
            );
        }
        const wanted = bare(text);
        return (
            wanted.length >= 4 &&
            wanted !== row.bareCode &&
            answer(
                rows,
                text,
                other => other.bareCode.includes(wanted),
                other => other.text.includes(wanted),
            )
        );
    },

    codeBanglaDigits: (row, rows) =>
        /\d/.test(row.code) && wholeCode(rows, row, toBanglaDigits(row.code)),

    codeAbsent(row, rows, random) {
        const digits = Array.from(row.code.matchAll(/\d/g));
        if (digits.length === 0) return false;
        const at = random.pick(digits).index;
        const code =
            row.code.slice(0, at) + random.int(0, 9) + row.code.slice(at + 1);
        const wanted = bare(code);
        if (
            rows.some(
                other =>
                    other.bareCode.includes(wanted) ||
                    other.text.includes(wanted),
            )
        )
            return false;
        return {
            text: random.pick([code, code, wanted, segments(code).join(" ")]),
            must: [],
            may: [],
        };
    },

    wordsAnyOrder: (row, rows, random) =>
        row.english.length >= 2 &&
        allWords(rows, random.sample(row.english, random.int(2, 3))),

    wordPrefixes(row, rows, random) {
        const typed = row.english
            .slice(0, random.int(2, 3))
            .map(word => word.slice(0, random.int(3, 5)));
        return allWords(rows, typed, (word, wanted) => word.startsWith(wanted));
    },

    size(row, rows, random) {
        const word = row.english[0];
        if (!row.size || !word) return false;
        const size = row.size.replace(
            "x",
            random.pick(["x", "*", " x ", "×", "X"]),
        );
        return answer(
            rows,
            random.pick([`${word} ${size}`, `${size} ${word}`]),
            other => other.size === row.size && other.words.includes(word),
            other => other.size === row.size && other.text.includes(word),
        );
    },

    banglaWords: (row, rows, random) =>
        allWords(rows, random.sample(row.bangla, random.int(2, 3))),

    banglaComposition: (row, rows, random) =>
        respelled(row, rows, random, word =>
            unique([
                word.normalize("NFC"),
                word.normalize("NFD"),
                precompose(word),
            ]),
        ),

    banglaJoiners: (row, rows, random) =>
        respelled(row, rows, random, word => {
            const without = word.replace(JOINERS, "");
            return without !== word
                ? [without, word.replace(JOINERS, "\u200c")]
                : [
                      word.replace("\u09cd", "\u09cd\u200c"),
                      word.replace("\u09cd", "\u200d\u09cd"),
                  ];
        }),

    typo(row, rows, random) {
        const word = random.pick(row.english.filter(each => each.length >= 5));
        if (!word) return false;
        const at = random.int(0, word.length - 2);
        const [head, letter] = [
            word.slice(0, at),
            random.pick("abcdefghijklmnopqrstuvwxyz"),
        ];
        const typo =
            head +
            random.pick([
                word.slice(at + 1),
                letter + word.slice(at),
                letter + word.slice(at + 1),
                word[at + 1] + word[at] + word.slice(at + 2),
            ]);
        const ambiguous = rows.some(
            other =>
                other.text.includes(typo) ||
                other.words.some(
                    each => each !== word && oneEditApart(each, typo),
                ),
        );
        if (ambiguous) return false;
        const second = random.sample(
            row.english.filter(each => each !== word),
            1,
        );
        const query = allWords(rows, [word, ...second]);
        return query && { ...query, text: [typo, ...second].join(" ") };
    },
};

export const KINDS = Object.keys(MAKERS);

export const makeQueries = (products, { perKind, seed }) => {
    const random = createRandom(seed);
    const rows = products.map(describe);
    return KINDS.flatMap(kind => {
        const byText = new Map();
        for (
            let tries = 0;
            byText.size < perKind && tries < perKind * 50;
            tries++
        ) {
            const query = MAKERS[kind](random.pick(rows), rows, random);
            if (query) byText.set(query.text, { kind, ...query });
        }
        return Array.from(byText.values());
    });
};

/** The search box after each keystroke. */
export const keystrokesOf = text =>
    Array.from(text, (_, at) => text.slice(0, at + 1));
