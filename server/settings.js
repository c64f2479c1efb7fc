const MAX_PORT = 65535;

export const readSettings = ({ DATABASE_URL, HOST, PORT }) => {
    if (!/^postgres(ql)?:\/\//.test(DATABASE_URL)) {
        throw new Error(
            "set DATABASE_URL to an address like postgres://user:password@host/formash",
        );
    }
    if (PORT && !(/^\d+$/.test(PORT) && Number(PORT) <= MAX_PORT)) {
        throw new Error(`PORT must be 0 to ${MAX_PORT}, not "${PORT}"`);
    }
    return {
        databaseUrl: DATABASE_URL,
        // The server speaks plain HTTP, so by default only a local proxy reaches it.
        host: HOST || "127.0.0.1",
        port: Number(PORT || 3000),
    };
};
