import { findById } from "../../../rules/reference";

const MOST_REASONS = 3;

/** Why the server sent an order back, in a few lines. */
export const returnReason = (returned, lines, { t, faultText, errorText }) => {
    const describe = fault =>
        [findById(lines, fault.lineId)?.code, faultText(fault)]
            .filter(Boolean)
            .join(": ");
    const reasons = [...new Set(returned.faults.map(describe))];
    if (reasons.length === 0) {
        return errorText(returned);
    }
    const count = reasons.length - MOST_REASONS;
    return [
        ...reasons.slice(0, MOST_REASONS),
        ...(count > 0 ? [t("form.moreFaults", { count })] : []),
    ].join("\n");
};
