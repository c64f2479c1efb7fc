import multipart from "@fastify/multipart";
import { LIMITS } from "../../rules/limits.js";
import { refusal } from "../../rules/refusal.js";
import { malformed, tooLarge } from "../http/errors.js";
import { idParams } from "../http/shapes.js";
import { openSlip, storeSlip } from "./store.js";

// Room for the form's boundaries and headers around the image.
const MAX_FORM_BYTES = LIMITS.slipBytes + 64 * 1024;

const refuseUpload = error => {
    // A full disk is our fault, and the phone should send the slip again.
    if (error.syscall) {
        throw error;
    }
    throw error.code === "FST_REQ_FILE_TOO_LARGE"
        ? tooLarge("file", LIMITS.slipBytes)
        : malformed("file", "multipart/form-data with one file");
};

/** Gives the path of a temporary file, so that slow uploads hold no memory. */
const receiveUpload = async request => {
    // The parser would refuse it too, but only once all of it had arrived.
    if (Number(request.headers["content-length"]) > MAX_FORM_BYTES) {
        throw tooLarge("file", LIMITS.slipBytes);
    }
    const { files } = await request.saveRequestFiles().catch(refuseUpload);
    if (files.length === 0) {
        throw refusal("badRequest", [{ path: "file", code: "required" }]);
    }
    return files[0].filepath;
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
        const path = await receiveUpload(request);
        reply.code(201);
        return storeSlip(app.slipPool, request.user, path);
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
