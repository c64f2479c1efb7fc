import { Argument, InvalidArgumentError, Option } from "commander";
import { ROLES } from "../../../rules/access.js";
import { normaliseEmployeeId } from "../../../rules/credentials.js";
import { quote } from "../AdminError.js";
import { readText } from "../import/cells.js";
import { fold, tidySpaces } from "../spelling.js";

const WEEKDAYS = [
    "Sunday",
    "Monday",
    "Tuesday",
    "Wednesday",
    "Thursday",
    "Friday",
    "Saturday",
];

const ROUTE_PLAN_EXAMPLE = '"Sunday=Mirpur; Monday=Uttara, Tongi"';

const parseText = typed => {
    const { value, problem } = readText(tidySpaces(typed));
    if (problem) {
        throw new InvalidArgumentError(`It ${problem}.`);
    }
    return value;
};

const parseOptionalText = typed => typed.trim() && parseText(typed);

const parseVisit = typed => {
    const [name, area, ...rest] = typed.split("=");
    const day = WEEKDAYS.find(weekday =>
        [weekday, weekday.slice(0, 3)].map(fold).includes(fold(name)),
    );
    if (!day || !area?.trim() || rest.length > 0) {
        throw new InvalidArgumentError(
            `${quote(typed.trim())} is not one weekday and its area. Write it like ${ROUTE_PLAN_EXAMPLE}.`,
        );
    }
    return { day, area: parseText(area) };
};

const parseRoutePlan = typed =>
    typed
        .split(";")
        .filter(visit => visit.trim())
        .map(parseVisit);

const option = (flags, description, parse) =>
    new Option(flags, description).argParser(parse);

export const employeeIdArgument = () =>
    new Argument("<employee-id>", "what the user signs in with").argParser(
        typed => normaliseEmployeeId(parseText(typed)),
    );

export const askPasswordOption = () =>
    new Option(
        "--ask-password",
        "type the password, or pipe it in, instead of having one generated",
    );

export const profileOptions = ({ isNew }) => [
    option("--name <name>", "full name", parseText).makeOptionMandatory(isNew),
    new Option("--role <role>", "zi is a Zonal Incharge")
        .choices(ROLES)
        .makeOptionMandatory(isNew),
    option("--dealer <code>", "a dealer user's dealer", parseText),
    option("--zone <name>", "a Zonal Incharge's zone", parseText),
    option("--reporting-to <name>", "reporting line", parseOptionalText),
    option("--phone <number>", "phone number", parseOptionalText),
    option("--email <address>", "email address", parseOptionalText),
    option("--route-plan <plan>", `like ${ROUTE_PLAN_EXAMPLE}`, parseRoutePlan),
];
