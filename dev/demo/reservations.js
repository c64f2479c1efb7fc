import { applyStockMoves, stockMoves } from "../../rules/stock.js";

/** A company's products, each with what its pending orders have `reserved`. */
export const productsWithReservations = ({ products, orders }) => {
    const lines = orders
        .filter(order => order.status === "pending")
        .flatMap(order => order.lines);
    return applyStockMoves(
        products.map(product => ({ ...product, reserved: 0 })),
        stockMoves(null, { status: "pending", lines }),
    );
};
