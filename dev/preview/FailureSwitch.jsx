import { useState } from "react";
import { useStore } from "zustand";
import { setSwitches, switches } from "../device/switches.js";

const OPERATIONS = [
    ["placeOrder", "order sent"],
    ["uploadSlip", "slip upload"],
    ["saveOrder", "ZI save"],
    ["approveOrder", "approval"],
    ["cancelOrder", "cancellation"],
    ["getReference", "catalogue refresh"],
    ["listOrders", "order list"],
    ["listQueue", "approval queue"],
    ["getOrder", "order detail"],
    ["countOrders", "order count"],
    ["signIn", "sign-in"],
    ["changePassword", "password change"],
];

const FAILURES = [
    ["", "goes as usual"],
    ["401", "gets 401: session expired"],
    ["409", "gets 409: conflict"],
    ["422", "gets 422: refused"],
    ["500", "gets 500: server fault"],
    ["lostRequest", "never arrives"],
    ["lostReply", "is accepted, but the reply is lost"],
];

const optionOf = ([value, label]) => (
    <option key={value} value={value}>
        {label}
    </option>
);

/** Goes back to "as usual" once the failure has happened. */
const FailureSwitch = () => {
    const planned = useStore(switches, state => state.nextFailure);
    const [operation, setOperation] = useState(
        planned?.operation ?? "placeOrder",
    );
    const failure = planned?.failure ?? "";

    const plan = next => {
        setOperation(next.operation);
        setSwitches({ nextFailure: next.failure ? next : null });
    };

    return (
        <div className="controls">
            The next
            <select
                aria-label="Request to fail"
                value={operation}
                onChange={({ target }) =>
                    plan({ operation: target.value, failure })
                }
            >
                {OPERATIONS.map(optionOf)}
            </select>
            <select
                aria-label="Failure"
                value={failure}
                onChange={({ target }) =>
                    plan({ operation, failure: target.value })
                }
            >
                {FAILURES.map(optionOf)}
            </select>
        </div>
    );
};

export default FailureSwitch;
