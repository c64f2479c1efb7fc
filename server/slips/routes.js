import multipart from "@fastify/multipart";
import { LIMITS } from "../../rules/limits.js";
import { refusal } from "../../rules/refusal.js";
import { malformed, tooLarge } from "../http/errors.js";
import { idParams } from "../http/shapes.js";
import { openSlip, storeSlip } from "./store.js";

const readUpload = async request => {
    let bytes;
    try {
        for await (const file of request.files()) {
            bytes = await file.toBuffer();
        }
    } catch (error) {
        throw error.code === "FST_REQ_FILE_TOO_LARGE"
            ? tooLarge("file", LIMITS.slipBytes)
            : malformed("file", "multipart/form-data with one file");
    }
    if (!bytes) {
        throw refusal("badRequest", [{ path: "file", code: "required" }]);
    }
    return bytes;
};

export const slipRoutes = async app => {
    await app.register(multipart, {
        limits: {
            fileSize: LIMITS.slipBytes,
            files: 1,
            fieldSize: LIMITS.textLength,
        },
    });

    app.post("/slips", async (request, reply) => {
        const bytes = await readUpload(request);
        reply.code(201);
        return storeSlip(app.pool, request.user, bytes);
    });

    app.get(
        "/slips/:id",
        { schema: { params: idParams }, compress: false },
        async ({ user, params }, reply) => {
            const slip = await openSlip(app.pool, user, params.id);
            return reply
                .type(slip.type)
                .header("content-length", slip.size)
                .send(slip.stream);
        },
    );
};
