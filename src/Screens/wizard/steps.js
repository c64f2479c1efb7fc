export const STEPS = [
    "location",
    "products",
    "payment",
    "allocation",
    "delivery",
    "review",
];

/** An order without lines has nothing to deliver. */
export const stepsFor = hasLines =>
    STEPS.filter(step => hasLines || step !== "delivery");

export const stepsUpTo = (last, hasLines) =>
    stepsFor(hasLines).filter(
        step => STEPS.indexOf(step) <= STEPS.indexOf(last),
    );

export const comesAfter = (one, other) =>
    STEPS.indexOf(one) > STEPS.indexOf(other);
