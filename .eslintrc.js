// A layer of the app may import only the layers after it.
const APP_LAYERS = [
    ["Routes"],
    ["Screens"],
    ["Components"],
    ["Sync"],
    ["stores"],
    ["Api", "Config", "Locales", "Search"],
].map(names => names.map(name => `./src/${name}`));

const forbid = (target, from) => ({ target, from });

const zones = [
    forbid("./rules", ["./src", "./server", "./dev", "./test", "./bench"]),
    forbid("./server", ["./src", "./dev", "./test", "./bench"]),
    forbid(["./src", "./index.js"], ["./server", "./dev", "./test", "./bench"]),
    forbid("./dev", ["./test", "./bench", "./src/Device"]),
    forbid([...APP_LAYERS.flat(), "./src/App.jsx"], "./src/Device"),
    ...APP_LAYERS.slice(1).map((layer, at) =>
        forbid(layer, APP_LAYERS.slice(0, at + 1).flat()),
    ),
];

const NOT_IN_HERMES = "Hermes lacks this, or its result depends on the phone.";

module.exports = {
    root: true,
    extends: ["eslint:recommended", "@react-native"],
    plugins: ["import"],
    env: { es2022: true },
    ignorePatterns: ["android/", "ios/", "build/", "test-results/"],
    settings: {
        "import/extensions": [".js", ".jsx"],
        "import/ignore": ["node_modules"],
        "import/resolver": { node: { extensions: [".js", ".jsx"] } },
    },
    rules: {
        "import/named": "error",
        "import/no-cycle": ["error", { ignoreExternal: true }],
        "import/no-restricted-paths": ["error", { zones }],
        "no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
    overrides: [
        {
            files: ["*.js", "*.jsx", "*.mjs"],
            parser: "espree",
            parserOptions: {
                ecmaVersion: "latest",
                sourceType: "module",
                ecmaFeatures: { jsx: true },
            },
        },
        {
            files: ["index.js", "src/**", "rules/**"],
            rules: {
                "no-restricted-globals": [
                    "error",
                    ...["crypto", "structuredClone", "Intl"].map(name => ({
                        name,
                        message: NOT_IN_HERMES,
                    })),
                ],
                "no-restricted-properties": [
                    "error",
                    ...[
                        "toSorted",
                        "groupBy",
                        "toLocaleString",
                        "toLocaleDateString",
                        "toLocaleTimeString",
                    ].map(property => ({ property, message: NOT_IN_HERMES })),
                ],
                "react-native/no-color-literals": "error",
            },
        },
        {
            files: ["server/**", "dev/**", "test/**", "bench/**", "*.config.*"],
            env: { node: true },
        },
        { files: ["dev/**", "test/**", "bench/**"], env: { browser: true } },
    ],
};
