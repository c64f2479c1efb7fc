// The one table of what can be imported. A kind comes after those that it names.
//   keys       the sets of columns that identify a row; the first that is filled counts
// A column has:
//   read       its reader, from cells.js
//   fold       gives what two spellings of one key have in common
//   initial    what a new row gets without it. With none, a new row needs the column
//   ifBlank    a blank cell "keeps" the stored value or "empties" it; otherwise it is an error
//   names      the kind whose row it names, or whose rows if it has a `joinTable`
//   isLong     a cell may well hold separators and line breaks
import { fold, foldAccountNumber } from "../spelling.js";
import {
    readAccountNumber,
    readAmount,
    readCode,
    readCount,
    readRoutingNumber,
    readText,
    readYesOrNo,
} from "./cells.js";

const code = { read: readCode };
const text = { read: readText };
const optionalText = { read: readText, initial: "", ifBlank: "empties" };
const price = { read: readAmount, initial: null, ifBlank: "empties" };
const active = { read: readYesOrNo, initial: true, ifBlank: "keeps" };
const bank = { ...text, names: "banks" };

const TABLE = {
    zones: { keys: [["name"]], columns: { name: text } },
    categories: {
        keys: [["nameEn"]],
        columns: {
            nameEn: text,
            nameBn: optionalText,
            sort: { read: readCount, initial: 0, ifBlank: "keeps" },
        },
    },
    products: {
        keys: [["code"]],
        columns: {
            code,
            nameEn: text,
            nameBn: optionalText,
            category: { ...text, names: "categories" },
            dealerPrice: price,
            mrp: price,
            // A blank could mean "none left" or "not counted".
            stock: { read: readCount, initial: 0 },
            unit: text,
            active,
        },
    },
    "credit-areas": { keys: [["code"]], columns: { code, name: text, active } },
    dealers: {
        keys: [["code"]],
        columns: {
            code,
            name: text,
            zone: { ...text, names: "zones" },
            creditAreas: {
                ...code,
                names: "credit-areas",
                isLong: true,
                joinTable: {
                    table: "dealer_credit_areas",
                    from: "dealer_id",
                    to: "credit_area_id",
                },
            },
        },
    },
    locations: {
        keys: [["dealer", "name"]],
        columns: {
            dealer: { ...code, names: "dealers" },
            name: text,
            address: { ...optionalText, isLong: true },
            active,
        },
    },
    banks: { keys: [["name"]], columns: { name: text, active } },
    branches: {
        keys: [["routingNo"], ["bank", "name"]],
        columns: {
            bank,
            name: text,
            routingNo: {
                read: readRoutingNumber,
                initial: null,
                ifBlank: "keeps",
            },
            active,
        },
    },
    accounts: {
        keys: [["bank", "accountNo"]],
        columns: {
            bank,
            accountNo: { read: readAccountNumber, fold: foldAccountNumber },
            title: text,
            active,
        },
    },
};

const toSnakeCase = name => name.replace(/-|(?=[A-Z])/g, "_").toLowerCase();

const completeColumn = ([name, column]) => ({
    fold,
    ...column,
    name,
    field: toSnakeCase(column.names ? `${name}Id` : name),
    isRequired: column.initial === undefined,
});

const completeKind = ([name, kind]) => {
    const columns = Object.entries(kind.columns).map(completeColumn);
    const keys = kind.keys.map(key =>
        columns.filter(column => key.includes(column.name)),
    );
    return [name, { name, table: toSnakeCase(name), columns, keys }];
};

export const KINDS = Object.fromEntries(
    Object.entries(TABLE).map(completeKind),
);

export const namesOf = (columns, separator = ", ") =>
    columns.map(({ name }) => name).join(separator);

export const describeKeys = ({ keys }) =>
    keys.map(key => namesOf(key, " and ")).join(", or else ");

/** The column by which other files name a row of this kind. */
export const labelOf = kind => kind.keys[0][0];
