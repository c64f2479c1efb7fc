import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

export const LOGIN_PAGE = "<html><body>Sign in to this Wi-Fi</body></html>";

/**
 * Serves `answer({ method, url, headers, body })`, which gives `[status, body]`,
 * or null to drop the connection. Resolves to the server's address.
 */
export const serve = async (t, answer) => {
    const server = createServer(async (request, response) => {
        const { method, url, headers } = request;
        const reply = await answer({
            method,
            url,
            headers,
            body: await text(request),
        });
        if (!reply) {
            request.socket.destroy();
            return;
        }
        const [status, body] = reply;
        const isPage = typeof body === "string";
        response.writeHead(status, {
            "Content-Type": isPage ? "text/html" : "application/json",
        });
        response.end(isPage ? body : JSON.stringify(body));
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    t.after(() => server.close().closeAllConnections());
    return `http://127.0.0.1:${server.address().port}`;
};
