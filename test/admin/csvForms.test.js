import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { LIMITS } from "../../rules/limits.js";
import { createImporter } from "../support/admin.js";
import { serveSmallCompany } from "../support/server.js";

const HEADER = "code,nameEn,nameBn,category,dealerPrice,mrp,stock,unit";
// য় as one character and as two, and a joiner: normalising would alter these.
const SHOWER = "শাও\u09dfার";
const RACK = "শাও\u09af\u09bcার র\u200d্যাক";
const ROWS = [
    ["0017", "Shower", SHOWER, "Tiles", "1250.50", "125000", "1200", "pcs"],
    ["0018", '"Rack, ""Royal"" 12"""', RACK, "Tiles", "99", "", "0", "box"],
];
const STORED = [
    ["0017", "Shower", SHOWER, "tiles", 1250.5, 125000, 1200, "pcs"],
    ["0018", 'Rack, "Royal" 12"', RACK, "tiles", 99, null, 0, "box"],
];

const linesWith = (separator, change = cells => cells) =>
    [HEADER.split(","), ...ROWS].map((cells, at) =>
        change(cells, at).join(separator),
    );
const CLEAN = linesWith(",");
const [, FIRST, SECOND] = CLEAN;
const replacing = (text, replacement) =>
    CLEAN.join("\n").replace(text, replacement);

const SAME_AS_CLEAN = {
    "a clean file": CLEAN,
    "Excel's CSV: a byte-order mark, CRLF and Bangla names": `\ufeff${CLEAN.join("\r\n")}\r\n`,
    "mixed line ends": `${HEADER}\r${FIRST}\r\n${SECOND}\n`,
    semicolons: linesWith(";"),
    tabs: linesWith("\t"),
    "spaces around separators": linesWith(" , "),
    "a sep= line": ["sep=|", ...linesWith("|")],
    "a title that is also a column's name": ["Stock", "", ...CLEAN],
    "a title with commas above semicolons": [
        "Prices, stock, unit, and more, January 7, 2027",
        ...linesWith(";"),
    ],
    "empty rows": ["", HEADER, "  ", FIRST, ",,,,,,,", SECOND, ",,,", ""],
    "the header on each page": [HEADER, FIRST, HEADER.toUpperCase(), SECOND],
    "headings in any case and spacing": replacing(
        HEADER,
        " CODE,Name (EN),name_bn,Category,Dealer  Price,M.R.P.,Stock ,unit",
    ),
    "columns in another order": linesWith(",", cells => cells.toReversed()),
    "a separator at the end of each row": CLEAN.map(line => `${line},`),
    "a column of serial numbers": linesWith(",", (cells, at) => [
        at || "SL",
        ...cells,
    ]),
    "grouped digits and currency signs": replacing(
        "1250.50,125000,1200",
        '"৳1,250.50","1,25,000/-","1,200.00"',
    ),
    "Bangla digits": replacing(
        FIRST,
        `০০১৭,Shower,${SHOWER},Tiles,"১,২৫০.৫০",১২৫০০০,১২০০,pcs`,
    ),
    "a code marked as text": replacing("0017", '="0017"'),
    "a line break in a name": replacing('"" 12', '""\r\n12'),
};

const REFUSED = {
    "an unquoted 1,250.50": [
        replacing("1250.50", "1,250.50"),
        /^Row 2, column I: the row has 9 cells and the header 8\. Put quotes/,
    ],
    "an unquoted 1,250 before a blank last cell": [
        "code,dealerPrice,mrp\nT-250,1,250,",
        /^Row 2, column D: the row has 4 cells/,
    ],
    "a value under no heading": [
        "code,stock,\nT-250,1,250",
        /^Row 2, column C: "250" is in a column without a heading/,
    ],
    "a decimal comma": [
        "code;mrp\nT-250;12,50",
        /^Row 2, column B \(mrp\): "12,50" is ambiguous/,
    ],
    "a point that may group thousands": [
        "code,stock\nT-250,1.000",
        /"1.000" is not a whole number/,
    ],
    "a price in scientific notation": [
        replacing("125000", "1.25E+05"),
        /^Row 2, column F \(mrp\): .* scientific notation/,
    ],
    "a quote that is never closed": [
        replacing("Shower", '"Shower'),
        /^Row 2, column B \(nameEn\): a quote opens this cell/,
    ],
    "a stray quote that a later inch mark closes": [
        'code,nameEn\nT-250,"Floor\nB-100,Basin 20"',
        /^Row 2, column B \(nameEn\): .* stray quote/,
    ],
    "a misspelt heading": [
        replacing("stock", "Stok"),
        /^Row 1, column G: "Stok" is unknown, .* \(stock\)/,
    ],
    "a shortened heading": [
        replacing("dealerPrice", "Price"),
        /"Price" is unknown, .* \(dealerPrice\)/,
    ],
    "a key beside only an unknown heading": [
        "code,Qty\nT-250,5",
        /^Row 1, column B: "Qty" is unknown/,
    ],
    "a repeated heading": [
        "code,stock,STOCK\nT-250,1,2",
        /^Row 1, column C \(stock\): "STOCK" is in the header twice/,
    ],
    "a header without the key": ["stock,mrp\n1,2", /header needs code/],
    "a row of totals": [
        [...CLEAN, "Total,,,,1349.50,,1200,"],
        /^Row 4: this is a row of totals/,
    ],
    "Bangla that Excel saved as question marks": [
        replacing(SHOWER, "??????"),
        /^Row 2, column C \(nameBn\): .* CSV UTF-8/,
    ],
    "a failed lookup": [replacing(SHOWER, "#N/A"), /is a spreadsheet error/],
    "a NUL": [replacing("Shower", "Shower\0"), /holds a control character/],
    "a name past the limit": [
        replacing("Shower", "x".repeat(LIMITS.textLength + 1)),
        /longer than 1000 characters/,
    ],
    "a code that became a date": [
        replacing("0017", "01-Dec"),
        /took for a date/,
    ],
    "UTF-16": [
        Buffer.from(`\ufeff${CLEAN.join("\n")}`, "utf16le"),
        /not valid UTF-8 .* "CSV UTF-8"/,
    ],
    "no header": [[FIRST, SECOND], /no header row for products/],
    "only a header": [HEADER, /no rows below its header/],
    "an empty file": ["", /is empty/],
};

describe("reading CSV", () => {
    const server = serveSmallCompany();
    const { importCsv, assertRefused, select } = createImporter(server);

    for (const [form, content] of Object.entries(SAME_AS_CLEAN)) {
        it(`imports intact ${form}`, async () => {
            await importCsv("products", content);
            assert.deepEqual(
                await select(`
                    code, name_en, name_bn, category_id, dealer_price, mrp, stock, unit
                    FROM products WHERE id ~ '^[0-9]' ORDER BY code`),
                STORED,
            );
        });
    }

    for (const [form, [content, error]] of Object.entries(REFUSED)) {
        it(`refuses ${form}`, () =>
            assertRefused("products", content, [error]));
    }

    it("refuses a file past 50 MB", () =>
        assertRefused("zones", Buffer.alloc(LIMITS.importBytes + 1, "name\n"), [
            /above the limit of 50 MB/,
        ]));

    it("numbers rows as Excel does, past titles, blanks and line breaks", () =>
        assertRefused(
            "products",
            ["Names", "", "code,nameEn", 'T-250,"Floor\nTile"', "", "B-100,"],
            [/^Row 6, column B \(nameEn\): the cell is blank/],
        ));

    it("leaves a sep= line out of the numbering, as Excel hides it", () =>
        assertRefused(
            "products",
            ["sep=;", "code;stock", "T-250;many"],
            [/^Row 2, column B/],
        ));

    it("says what it passed over", async () => {
        assert.equal(
            await importCsv("products", "Count\ncode,stock,Shelf\nT-250,5,A"),
            [
                "Skipped 1 row above the header.",
                'Ignored 1 unknown column: "Shelf".',
                "Imported products: 0 added, 1 changed, 0 unchanged.",
            ].join("\n"),
        );
    });

    it("codes as numbers: 0017 stays 0017, and 17 does not pass for it", async () => {
        await importCsv("credit-areas", "code,name\n0017,Export");
        await assertRefused("credit-areas", "code,name\n17,Export", [
            /^Row 2, column A \(code\): "17" looks like the stored "0017"/,
        ]);
        await importCsv("credit-areas", "code,name\n0017,Export\n17,Export");
        assert.deepEqual(
            await select("code FROM credit_areas WHERE code < 'A' ORDER BY 1"),
            [["0017"], ["17"]],
        );
    });

    it("codes as numbers: 1.04E+10 is a row error that names the cause", async () => {
        await assertRefused("products", replacing("0017", "1.04E+10"), [
            /^Row 2, column A \(code\): "1.04E\+10" is in scientific notation/,
        ]);
        await assertRefused(
            "branches",
            "bank,name,routingNo\nHill Bank,Ruma,2E+08",
            [/\(routingNo\): .* scientific notation/],
        );
        await assertRefused(
            "accounts",
            [
                "bank;accountNo;title",
                "Hill Bank;1,07E+12;Sales",
                "Hill Bank;1071200045529.00;Sales",
                "Hill Bank;1,071,200,045,529;Sales",
            ],
            [
                /scientific notation/,
                /took for a number/,
                /not an account number/,
            ],
        );
    });

    it("codes as numbers: routing number 10010048 is 010010048", async () => {
        await server.sql("DELETE FROM branches");
        const header = "bank,name,routingNo";
        await importCsv("branches", [
            header,
            "River Bank,Bazar,10010048",
            "River Bank,Ghat,10010064.0",
        ]);
        assert.deepEqual(await select("routing_no FROM branches ORDER BY 1"), [
            ["010010048"],
            ["010010064"],
        ]);
        await assertRefused(
            "branches",
            [header, "River Bank,A,1001004", "River Bank,B,01001004"],
            [/^Row 2.* is 9 digits/, /^Row 3.* is 9 digits/],
        );
    });
});
