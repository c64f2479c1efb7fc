import { splitAmount } from "../../rules/money.js";
import { toBanglaDigits } from "../../rules/typedNumbers.js";

export const TAKA_SIGN = "৳";

export const formatDigits = (value, language) =>
    language === "bn" ? toBanglaDigits(String(value)) : String(value);

/** Lakh grouping, with two decimals unless the number is whole: 1,23,456.50. */
export const formatFigure = (number, language) => {
    const { taka, paisa } = splitAmount(number);
    const whole = String(taka).replace(/\B(?=(\d\d)*\d{3}$)/g, ",");
    const decimals = paisa ? `.${String(paisa).padStart(2, "0")}` : "";
    return formatDigits(whole + decimals, language);
};

export const formatTaka = (amount, language) =>
    TAKA_SIGN + formatFigure(amount, language);
