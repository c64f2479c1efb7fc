import { memo, useMemo, useState } from "react";

import { findById, isActive } from "../../../../rules/reference";
import PickerField from "../../../Components/PickerField";
import { useReference } from "../../../Components/services";
import { useWords } from "../../../Components/words";
import { useFieldFault, useOrderFormContext } from "../orderFormContext";

// A retired row is offered only to the payment that already names it.
const offered = (rows, chosenId) =>
    rows.filter(row => isActive(row) || row.id === chosenId);

const BankFields = ({ id, path, accountId, bankId, branchId }) => {
    const { t } = useWords();
    const { paymentActions } = useOrderFormContext();
    const accounts = useReference(state => state.data.accounts);
    const banks = useReference(state => state.data.banks);
    const branches = useReference(state => state.data.branches);
    const [hasNewBank, setHasNewBank] = useState(false);

    const accountOptions = useMemo(
        () =>
            offered(accounts, accountId).map(account => ({
                id: account.id,
                code: account.accountNo,
                title: findById(banks, account.bankId).name,
                caption: `${account.accountNo} · ${account.title}`,
            })),
        [accounts, banks, accountId],
    );
    const bankOptions = useMemo(
        () =>
            offered(banks, bankId).map(bank => ({
                id: bank.id,
                title: bank.name,
            })),
        [banks, bankId],
    );
    const branchOptions = useMemo(
        () =>
            offered(
                branches.filter(branch => branch.bankId === bankId),
                branchId,
            ).map(branch => ({
                id: branch.id,
                code: branch.routingNo,
                title: branch.name,
                caption: branch.routingNo,
            })),
        [branches, bankId, branchId],
    );

    const chooseBank = chosen => {
        if (chosen !== bankId) {
            paymentActions.change(id, { bankId: chosen, branchId: null });
            setHasNewBank(true);
        }
    };

    return (
        <>
            <PickerField
                {...useFieldFault(`${path}.accountId`)}
                label={t("payment.account")}
                placeholder={t("common.choose")}
                options={accountOptions}
                value={accountId}
                onChange={chosen =>
                    paymentActions.change(id, { accountId: chosen })
                }
            />
            <PickerField
                {...useFieldFault(`${path}.bankId`)}
                label={t("payment.bank")}
                placeholder={t("common.choose")}
                options={bankOptions}
                value={bankId}
                onChange={chooseBank}
            />
            <PickerField
                key={bankId}
                {...useFieldFault(`${path}.branchId`)}
                label={t("payment.branch")}
                placeholder={t(bankId ? "common.choose" : "payment.bankFirst")}
                disabled={!bankId}
                startsOpen={hasNewBank}
                options={branchOptions}
                value={branchId}
                onChange={chosen =>
                    paymentActions.change(id, { branchId: chosen })
                }
            />
        </>
    );
};

export default memo(BankFields);
