// Follows a file's structure to its end marker, without decoding the pixels. So a
// borrowed signature and a file cut short both fail.
const PNG_SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");
const PNG_CHUNK_FRAME = 12;

const JPEG_START = Buffer.from("ffd8", "hex");
const JPEG_END = Buffer.from("ffd9", "hex");
const MARKER_PREFIX = 0xff;
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const SCAN_MARKER = 0xda;

const startsWith = (bytes, start) =>
    start.equals(bytes.subarray(0, start.length));

const isPng = bytes => {
    const seen = new Set();
    let at = PNG_SIGNATURE.length;
    while (at + PNG_CHUNK_FRAME <= bytes.length && !seen.has("IEND")) {
        seen.add(bytes.toString("latin1", at + 4, at + 8));
        at += PNG_CHUNK_FRAME + bytes.readUInt32BE(at);
    }
    return ["IHDR", "IDAT", "IEND"].every(chunk => seen.has(chunk));
};

const isJpeg = bytes => {
    let hasFrame = false;
    let at = JPEG_START.length;
    while (at + 4 <= bytes.length && bytes[at] === MARKER_PREFIX) {
        const marker = bytes[at + 1];
        if (marker === SCAN_MARKER) {
            return hasFrame && bytes.includes(JPEG_END, at);
        }
        hasFrame ||= FRAME_MARKERS.includes(marker);
        const isPadding = marker === MARKER_PREFIX;
        at += isPadding ? 1 : 2 + bytes.readUInt16BE(at + 2);
    }
    return false;
};

/** The media type by content, whatever the upload claimed, or null. */
export const imageTypeOf = bytes => {
    if (startsWith(bytes, JPEG_START) && isJpeg(bytes)) {
        return "image/jpeg";
    }
    return startsWith(bytes, PNG_SIGNATURE) && isPng(bytes)
        ? "image/png"
        : null;
};
