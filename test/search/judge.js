const FIRST_SCREEN = 10;

/**
 * An answer is right when its first screen has only acceptable rows, and every `must` product is
 * somewhere in it. With nothing to find, it has no rows, or rows flagged approximate.
 */
export const isRight = ({ must, may }, { products, approximate }) => {
    if (must.length === 0) {
        return products.length === 0 || approximate;
    }
    const ids = products.map(product => product.id);
    const acceptable = new Set(must.concat(may));
    const found = new Set(ids);
    const firstScreen = ids.slice(0, Math.min(FIRST_SCREEN, must.length));
    return (
        firstScreen.every(id => acceptable.has(id)) &&
        must.every(id => found.has(id))
    );
};
