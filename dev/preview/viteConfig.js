import { fileURLToPath } from "node:url";
import { transformAsync } from "@babel/core";

const pathOf = relative => fileURLToPath(new URL(relative, import.meta.url));

// Libraries ship their own browser builds as *.web.* files. The app has none.
const SOURCE_TYPES = [".tsx", ".ts", ".mjs", ".js", ".jsx"];
const extensions = [
    ...SOURCE_TYPES.map(type => `.web${type}`),
    ...SOURCE_TYPES,
    ".json",
];

// React Native's libraries are written for Metro, which allows JSX in .js files
// and imports of names that a platform lacks. Warnings about them are only noise.
const AS_METRO_ALLOWS = {
    moduleTypes: { ".js": "jsx" },
    shimMissingExports: true,
    onLog: (level, log, print) => {
        if (
            log.code === "UNRESOLVED_IMPORT" ||
            !log.message.includes("node_modules/")
        ) {
            print(level, log);
        }
    },
};

const OUR_SOURCE = { include: /\.jsx?$/, exclude: /\/node_modules\// };

// Without this Babel plugin, an animated style never learns what it depends on.
const worklets = {
    name: "worklets",
    enforce: "pre",
    transform: {
        filter: {
            id: OUR_SOURCE,
            code: /reanimated|gesture-handler|worklet/,
        },
        async handler(source, filename) {
            const { code, map } = await transformAsync(source, {
                filename,
                cwd: pathOf("../.."),
                configFile: false,
                sourceMaps: true,
                parserOpts: { plugins: ["jsx"] },
                plugins: ["react-native-worklets/plugin"],
            });
            return { code, map };
        },
    },
};

// Metro and Vite's build understand `require`. Vite's dev server needs an import.
const requireAsImport = {
    name: "require-as-import",
    apply: "serve",
    transform: {
        filter: { id: OUR_SOURCE, code: "require(" },
        handler(source) {
            const imports = [];
            const code = source.replace(/require\((".+?")\)/g, (call, path) => {
                const name = `required${imports.length}`;
                imports.push(`import * as ${name} from ${path};`);
                return name;
            });
            return { code: [code, ...imports].join("\n"), map: null };
        },
    },
};

/** In the mode "memory" the page runs on the in-memory API, and otherwise on the server. */
export const viteConfigFor = mode => ({
    configFile: false,
    mode,
    root: pathOf("."),
    cacheDir: pathOf(`../../node_modules/.vite/${mode}`),
    logLevel: "warn",
    clearScreen: false,
    plugins: [worklets, requireAsImport],
    define: {
        __DEV__: "false",
        global: "globalThis",
        "process.env": { EXPO_OS: "web" },
    },
    resolve: { alias: { "react-native": "react-native-web" }, extensions },
    optimizeDeps: {
        // No source file names these, and finding them late would reload the page.
        include: ["react/jsx-runtime", "react/jsx-dev-runtime"],
        rolldownOptions: { ...AS_METRO_ALLOWS, resolve: { extensions } },
    },
    build: {
        rolldownOptions: AS_METRO_ALLOWS,
        chunkSizeWarningLimit: Infinity,
    },
});
