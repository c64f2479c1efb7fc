const REFUSALS = {
    // No answer, or one that did not come from our server.
    unreachable: [0, "The server could not be reached"],
    badRequest: [400, "The request is malformed"],
    invalidCredentials: [401, "Invalid ID or password"],
    sessionExpired: [401, "Sign in to continue"],
    forbidden: [403, "Your role does not allow this"],
    notFound: [404, "Not found"],
    orderChanged: [409, "Order changed, reload"],
    orderDecided: [409, "The order is already decided and cannot change"],
    orderIdTaken: [409, "An order with this id and other content exists"],
    tooLarge: [413, "The request is too large"],
    invalid: [422, "The request breaks a rule"],
    tooManyAttempts: [429, "Too many failed attempts. Try again later"],
    serverFault: [500, "The server failed. Try again"],
    unavailable: [503, "The database is unavailable. Try again"],
};

const FAULTS_IN_MESSAGE = 3;

const describe = ({ path, code, lineId, ...details }) => {
    const facts = Object.entries(details).map(entry => entry.join(" "));
    return `${path} (${[code, ...facts].join(", ")})`;
};

/** The one error of the API: thrown by the server, the client and the stand-in. */
export class Refusal extends Error {
    constructor({ status, code, message, faults = [] }) {
        super(message);
        this.name = "Refusal";
        this.status = status;
        this.code = code;
        this.faults = faults;
        this.lineIds = [
            ...new Set(faults.flatMap(({ lineId }) => lineId ?? [])),
        ];
    }

    toJSON() {
        const { code, message, faults, lineIds } = this;
        return { code, message, faults, lineIds };
    }
}

export const refusal = (code, faults = []) => {
    const [status, summary] = REFUSALS[code];
    const causes = faults.slice(0, FAULTS_IN_MESSAGE).map(describe).join("; ");
    const message = causes ? `${summary}: ${causes}` : summary;
    return new Refusal({ status, code, message, faults });
};

export const refuseFaults = faults => {
    if (faults.length > 0) {
        throw refusal("invalid", faults);
    }
};
