// Amounts are taka everywhere else. Only this file does arithmetic on them, in
// whole paisa, so that no float residue reaches a total or a comparison.
const toPaisa = taka => Math.round(taka * 100);
const toTaka = paisa => paisa / 100;

export const isWholePaisa = taka => toTaka(toPaisa(taka)) === taka;

export const sumAmounts = amounts =>
    toTaka(amounts.reduce((paisa, taka) => paisa + toPaisa(taka), 0));

export const subtractAmount = (from, taka) =>
    toTaka(toPaisa(from) - toPaisa(taka));

export const multiplyAmount = (taka, count) => toTaka(toPaisa(taka) * count);

export const isSameAmount = (one, other) => toPaisa(one) === toPaisa(other);

/** 12.5 gives `{ taka: 12, paisa: 50 }`. */
export const splitAmount = amount => {
    const paisa = toPaisa(amount);
    return { taka: Math.trunc(paisa / 100), paisa: paisa % 100 };
};
