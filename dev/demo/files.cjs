// CommonJS, because that is the one way to find a file under both Node and Jest.
const { readFileSync } = require("node:fs");
const { join } = require("node:path");

exports.logins = require("../logins.json");
exports.slipPath = join(__dirname, "depositSlip.jpg");
exports.slipBytes = new Uint8Array(readFileSync(exports.slipPath));
