import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import pg from "pg";

/** A way to the test's database that can be cut, as a restart would cut it. */
export const startDatabaseProxy = async databaseUrl => {
    const { host, port, user, password, database } = new pg.Client(databaseUrl);
    const target = host.startsWith("/")
        ? { path: `${host}/.s.PGSQL.${port}` }
        : { host, port };
    const sockets = new Set();
    const proxy = createServer(socket => {
        sockets.add(socket);
        pipeline(socket, connect(target), socket, () => sockets.delete(socket));
    });
    const listen = on => once(proxy.listen(on, "127.0.0.1"), "listening");

    await listen(0);
    const proxyPort = proxy.address().port;
    const login = [user, password ?? ""].map(encodeURIComponent).join(":");
    return {
        url: `postgres://${login}@127.0.0.1:${proxyPort}/${database}`,
        cut: () => {
            sockets.forEach(socket => socket.destroy());
            return new Promise(resolve => proxy.close(() => resolve()));
        },
        restore: () => listen(proxyPort),
    };
};
