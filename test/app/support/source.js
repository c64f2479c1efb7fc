import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { parseSync, traverse } from "@babel/core";

const PLAIN_JSX = {
    configFile: false,
    babelrc: false,
    parserOpts: { plugins: ["jsx"] },
};

const parameterNameOf = (call, at) => {
    const { name } = call.node.callee;
    const parameter = call.scope.getBinding(name)?.path.node.init?.params?.[at];
    return (parameter?.left ?? parameter)?.name ?? `${name}(${at})`;
};

// What the code calls each thing that a string is given to, from the inside out.
const namesAround = path =>
    path.getAncestry().flatMap(({ key, listKey, parent, parentPath }) => {
        if (listKey === "arguments") {
            return parameterNameOf(parentPath, key);
        }
        if (parent.type === "JSXAttribute") {
            return `${parentPath.parent.name.name}.${parent.name.name}`;
        }
        const holder = {
            "ObjectProperty.value": parent.key,
            "AssignmentPattern.right": parent.left,
            "VariableDeclarator.init": parent.id,
        }[`${parent.type}.${key}`];
        return holder?.name ?? [];
    });

/**
 * The strings that a folder's code uses as values, as `{ text, names }`. A name is
 * a variable, a property, a parameter, `Component.prop`, or `imported(position)`.
 */
export const stringsIn = folder => {
    const root = join(__dirname, "../../..", folder);
    const strings = [];
    const StringLiteral = path => {
        if (path.key !== "key" && !path.parentPath.isBinaryExpression()) {
            strings.push({ text: path.node.value, names: namesAround(path) });
        }
    };
    readdirSync(root, { recursive: true })
        .filter(file => /\.jsx?$/.test(file))
        .map(file => readFileSync(join(root, file), "utf8"))
        .forEach(code =>
            traverse(parseSync(code, PLAIN_JSX), { StringLiteral }),
        );
    return strings;
};

export const distinctTexts = strings => [
    ...new Set(strings.map(({ text }) => text)),
];
