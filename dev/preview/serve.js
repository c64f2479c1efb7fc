import { build, createServer, mergeConfig, preview } from "vite";
import { viteConfigFor } from "./viteConfig.js";

export const LOOPBACK = "127.0.0.1";

// The page reaches the API through its own origin, so the server needs no CORS.
const listenOptions = ({ port, apiUrl }) => ({
    host: LOOPBACK,
    port,
    strictPort: true,
    proxy: apiUrl && {
        "/api/": { target: apiUrl, rewrite: path => path.slice("/api".length) },
    },
});

const handleOf = server => ({
    url: `http://${LOOPBACK}:${server.httpServer.address().port}`,
    close: () => server.close(),
});

/** Serves the source as it is edited. Without `apiUrl` it runs on the in-memory API. */
export const serveSource = async ({ port, apiUrl }) => {
    const server = await createServer({
        ...viteConfigFor(apiUrl ? "development" : "memory"),
        server: listenOptions({ port, apiUrl }),
    });
    return handleOf(await server.listen());
};

export const buildPreview = outDir =>
    build(
        mergeConfig(viteConfigFor("production"), {
            build: { outDir, emptyOutDir: false },
        }),
    );

/** Serves what `buildPreview` wrote, on a free port. */
export const serveBuild = async ({ outDir, apiUrl }) =>
    handleOf(
        await preview({
            ...viteConfigFor("production"),
            build: { outDir },
            preview: listenOptions({ port: 0, apiUrl }),
        }),
    );
