// A product's `stock` is the administrator's figure. `reserved` is the part of
// it that pending orders hold.
import { findById } from "./reference.js";
import { quantityOf } from "./totals.js";

const remainingOf = ({ stock, reserved }) => Math.max(0, stock - reserved);

/** What dealers see: `{ productId: remaining }`. */
export const remainingStock = products =>
    Object.fromEntries(
        products.map(product => [product.id, remainingOf(product)]),
    );

/** Puts on each line of a pending order the most that a ZI can approve. */
export const withMaxQuantities = (order, products) => {
    if (order.status !== "pending") {
        return order;
    }
    const lines = order.lines.map(line => {
        const product = findById(products, line.productId);
        const heldAndFree = quantityOf(line) + remainingOf(product);
        return { ...line, maxQty: Math.min(product.stock, heldAndFree) };
    });
    return { ...order, lines };
};

/**
 * What to add to each product when an order changes, as
 * `[{ productId, stock, reserved }]`. `before` is null for a new order.
 */
export const stockMoves = (before, after) => {
    const moves = new Map();
    const add = (order, field, sign) =>
        order.lines.forEach(line => {
            const { productId } = line;
            if (!moves.has(productId)) {
                moves.set(productId, { productId, stock: 0, reserved: 0 });
            }
            moves.get(productId)[field] += sign * quantityOf(line);
        });

    if (before) {
        add(before, "reserved", -1);
    }
    if (after.status === "pending") {
        add(after, "reserved", 1);
    }
    if (after.status === "approved") {
        add(after, "stock", -1);
    }
    return [...moves.values()].filter(move => move.stock || move.reserved);
};

/** The products as they stand after the moves. */
export const applyStockMoves = (products, moves) => {
    const moveById = new Map(moves.map(move => [move.productId, move]));
    return products.map(product => {
        const move = moveById.get(product.id);
        return move
            ? {
                  ...product,
                  stock: product.stock + move.stock,
                  reserved: product.reserved + move.reserved,
              }
            : product;
    });
};
