import { findById, isActive } from "../../../../rules/reference";
import { hasSlip } from "../../slips/useSlipSource";
import { changeRow, withoutRow } from "../rows";
import { placeOf } from "../sections";

const NO_SLIP = { slipUrl: null, slipLocalPath: null, slipMissing: false };

/** Nothing of its own has been entered: the rest was filled in for the user. */
export const isBlankPayment = payment =>
    !payment.amount.trim() && !payment.refNo.trim() && !hasSlip(payment);

// The amount, the reference and the slip are never carried over.
const paymentLike = (last, { accounts, banks, branches }) => {
    const ifActive = (rows, id) =>
        id && isActive(findById(rows, id)) ? id : null;
    const openAccounts = accounts.filter(isActive);
    const soleAccountId = openAccounts.length === 1 ? openAccounts[0].id : null;
    const bankId = ifActive(banks, last?.bankId);
    return {
        amount: "",
        type: last?.type ?? "cash",
        accountId: ifActive(accounts, last?.accountId) ?? soleAccountId,
        bankId,
        branchId: bankId && ifActive(branches, last.branchId),
        refNo: "",
        ...NO_SLIP,
    };
};

const isInPayment = fault => placeOf(fault).list === "payments";

/** `isOpen` on a payment marks the one being edited, so that a draft resumes on it. */
export const createPaymentActions = ({ form, checks, newId }, habits) => {
    const current = () => form.getValues("payments");
    const replace = payments => form.setValue("payments", payments);
    const change = (id, fields) => replace(changeRow(current(), id, fields));

    /** Opens the payment at this position, or none, and closes the others. */
    const open = position => {
        checks.getState().reveal(isInPayment);
        replace(
            current().map((payment, at) => ({
                ...payment,
                isOpen: at === position,
            })),
        );
    };

    // A dealer's payment that a ZI has emptied is a fault, not a blank.
    const isDroppable = payment =>
        isBlankPayment(payment) &&
        !checks
            .getState()
            .context.accepted?.payments.some(({ id }) => id === payment.id);

    const dropBlanks = () => {
        if (current().some(isDroppable)) {
            replace(current().filter(payment => !isDroppable(payment)));
        }
    };

    return {
        change,
        open,
        isDroppable,
        dropBlanks,
        setSlip: (id, slip) => change(id, { ...NO_SLIP, ...slip }),
        remove: id => {
            replace(withoutRow(current(), id));
            open(null);
        },
        add: () => {
            open(null);
            const earlier = current();
            const { context, conceal } = checks.getState();
            const last = earlier.at(-1) ?? habits.getState().payment;
            conceal(
                fault =>
                    isInPayment(fault) && placeOf(fault).at === earlier.length,
            );
            replace([
                ...earlier,
                {
                    id: newId(),
                    ...paymentLike(last, context.reference),
                    isOpen: true,
                },
            ]);
        },
    };
};
