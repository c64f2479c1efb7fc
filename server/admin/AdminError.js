/** A failure that the administrator can mend. Only its message is shown. */
export class AdminError extends Error {}

const QUOTED_LENGTH = 60;

/** Someone's text as a message shows it: short, with control characters spelt out. */
export const quote = text =>
    JSON.stringify(
        text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text,
    );

export const countOf = (count, noun) =>
    `${count} ${noun}${count === 1 ? "" : "s"}`;
