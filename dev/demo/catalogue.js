// A seeded catalogue of tiles, sanitaryware and tableware. It is untidy on purpose, as back-office
// data is: several code schemes, several spellings of a size, and both encodings of য়, ড় and ঢ়.
import { toBanglaDigits } from "../../rules/typedNumbers.js";
import {
    CATEGORY_NAMES,
    COLOURS,
    ENDINGS,
    FINISHES,
    FLOOR_SIZES,
    FLOOR_TILES,
    SANITARY,
    SERIES,
    SYLLABLES,
    TABLEWARE,
    WALL_SIZES,
    WALL_TILES,
} from "./catalogueTerms.js";
import { createRandom } from "./random.js";

export const CATEGORIES = CATEGORY_NAMES.map(({ en, bn, code }, sort) => ({
    id: code,
    nameEn: en,
    nameBn: bn,
    sort,
}));

/** Writes য়, ড় and ঢ় as one character each, which no Unicode normal form does. */
export const precompose = text =>
    text
        .replace(/\u09af\u09bc/g, "\u09df")
        .replace(/\u09a1\u09bc/g, "\u09dc")
        .replace(/\u09a2\u09bc/g, "\u09dd");

const pad = (number, width) => String(number).padStart(width, "0");

const seriesFor = (count, random) => {
    const wanted = Math.min(5000, Math.ceil(count / 20));
    const byName = new Map(SERIES.map(series => [series.en, series]));
    while (byName.size < wanted) {
        const parts = [
            random.pick(SYLLABLES),
            random.pick(SYLLABLES),
            random.pick(ENDINGS),
        ];
        const en = parts
            .map(part => part.en)
            .join("")
            .replace(/^./, letter => letter.toUpperCase());
        if (!byName.has(en)) {
            byName.set(en, { en, bn: parts.map(part => part.bn).join("") });
        }
    }
    return Array.from(byName.values());
};

const tile = random => {
    const isWall = random.chance(0.5);
    const type = random.pick(isWall ? WALL_TILES : FLOOR_TILES);
    const [width, length, widthInches, lengthInches] = random.pick(
        isWall ? WALL_SIZES : FLOOR_SIZES,
    );
    const finish = random.pick(FINISHES);
    const [sizeEn, sizeBn] = random.pick([
        [`${width}x${length}`, `${width}x${length}`],
        [`${width}×${length} cm`, `${width}×${length} সেমি`],
        [`${width} X ${length} cm`, `${width} × ${length} সেমি`],
        [`(${width}x${length}cm)`, `(${width}×${length} সেমি)`],
        [
            `${widthInches}"x${lengthInches}"`,
            `${widthInches}×${lengthInches} ইঞ্চি`,
        ],
    ]);
    return {
        code: random.chance(isWall ? 0.8 : 0.3)
            ? `${type.code}-${width}${length}-${finish.code}-${random.int(100, 999)}`
            : `${type.code}${width}${length}/${finish.code}.${pad(random.int(1, 299), 2)}`,
        en: `${finish.en} ${type.en} ${sizeEn}`,
        bn: `${finish.bn} ${type.bn} ${sizeBn}`,
        categoryId: isWall ? "wall" : "floor",
        unit: "box",
        price: random.int(600, 3200),
    };
};

const sanitary = (random, colour) => {
    const type = random.pick(SANITARY);
    const millimetres = random.int(30, 75) * 10;
    const model = random.int(1000, 9999);
    return {
        code: random.chance(0.6)
            ? `SW-${type.code}-${model}-${colour.code}`
            : `${type.code} ${model}${random.pick("ABS")}`,
        en: `${type.en} ${millimetres}mm`,
        bn: `${type.bn} ${millimetres} মিমি`,
        categoryId: "sanitary",
        unit: "pcs",
        price: random.int(400, 24000),
    };
};

const tableware = random => {
    const type = random.pick(TABLEWARE);
    const amount = random.pick(type.amounts);
    const model = pad(random.int(1, 29999), 5);
    return {
        code: random.chance(0.5)
            ? `TW/${type.code}/${model}`
            : `${type.code}${model}`,
        en: `${type.en} ${amount} ${type.measure[0]}`,
        bn: `${type.bn} ${amount} ${type.measure[1]}`,
        categoryId: "tableware",
        unit: type.unit,
        price: random.int(120, type.unit === "set" ? 14000 : 900),
    };
};

/** Codes are unique even without their punctuation. Meant for up to 100,000 products. */
export const generateCatalogue = (count, seed = 1) => {
    const random = createRandom(seed);
    const allSeries = seriesFor(count, random);
    const usedCodes = new Set();
    const products = [];
    while (products.length < count) {
        const series = random.pick(random.chance(0.3) ? SERIES : allSeries);
        const colour = random.pick(COLOURS);
        const item = random.pick([tile, tile, tile, sanitary, tableware])(
            random,
            colour,
        );
        const bareCode = item.code.replace(/[^A-Z0-9]/g, "");
        if (usedCodes.has(bareCode)) {
            continue;
        }
        usedCodes.add(bareCode);
        const nameEn = `${series.en} ${colour.en} ${item.en}`;
        const nameBn = toBanglaDigits(
            `${series.bn} ${colour.bn} ${item.bn}`,
        ).normalize("NFC");
        products.push({
            id: `p${products.length + 1}`,
            code: item.code,
            nameEn: random.chance(0.1) ? nameEn.toUpperCase() : nameEn,
            nameBn: random.chance(0.5) ? precompose(nameBn) : nameBn,
            categoryId: item.categoryId,
            dealerPrice: item.price,
            mrp: Math.ceil((item.price * random.int(112, 135)) / 500) * 5,
            stock: random.chance(0.12) ? 0 : random.int(1, 2000),
            unit: item.unit,
            active: true,
        });
    }
    return products;
};
