// Rahim's way through the wizard, to an order of 750 that is paid in cash.
import { choose, fill, tap } from "./user.js";

export const next = () => tap(/^Next/);

export const submit = () => tap(/^Submit/);

export const setQuantity = async (name, quantity) => {
    await tap(new RegExp(`^${name}`));
    await fill(/quantity \(pcs\)/i, quantity);
    await tap("Done");
};

export const chooseBank = async () => {
    await tap(/^Bank:/);
    await choose("River Bank");
    await choose(/^Motijheel/);
};

/** From Home to the Products step, with one line. */
export const startOrder = async (quantity = "3") => {
    await tap("New order");
    await choose(/Rahim Shop/);
    await setQuantity("Floor Tile", quantity);
};

/** From Home to Review. */
export const prepareOrder = async () => {
    await startOrder();
    await next();
    await fill("Amount", "750");
    await chooseBank();
    await next();
    await fill("Tiles", "750");
    await next();
    await choose("Own");
    await next();
};
