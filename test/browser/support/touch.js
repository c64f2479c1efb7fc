const MOVES = 15;

/** Moves one finger or several together, each `{ from: [x, y], to: [x, y] }`. */
export const drag = async (page, fingers) => {
    const devtools = await page.context().newCDPSession(page);
    const send = (type, touchPoints) =>
        devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
    const pointsAt = share =>
        fingers.map(({ from, to }, id) => ({
            id,
            x: from[0] + (to[0] - from[0]) * share,
            y: from[1] + (to[1] - from[1]) * share,
        }));

    await send("touchStart", pointsAt(0));
    for (let move = 1; move <= MOVES; move++) {
        await send("touchMove", pointsAt(move / MOVES));
    }
    await send("touchEnd", []);
};
