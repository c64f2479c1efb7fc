// What can be done to the world. Each action takes a number, `n`, for its choices.
import { formOf } from "../support/forms.js";
import { credentialsOf } from "../support/phone.js";

export const USER_IDS = ["rahim", "karim"];

const choose = (items, n) => items[n % items.length];

export const createActions = (world, ledger) => {
    const { api, device } = world;
    const session = () => world.services().session.getState();
    const drafts = () => session().account?.drafts.getState();
    let userId = USER_IDS[0];
    let signingIn = null;
    let price = 500;
    let count = 0;
    const newId = () => `id${++count}`;

    const signInAs = id => {
        userId = id;
        const attempt = { services: world.services() };
        signingIn = attempt;
        const end = () => {
            attempt.services = null;
        };
        session().signIn(credentialsOf(id)).then(end, end);
    };

    const signInIfAsked = () => {
        if (
            session().phase === "signedOut" &&
            signingIn?.services !== world.services()
        ) {
            signInAs(userId);
        }
    };

    const newSlip = id => {
        const name = `${id}/${newId()}.jpg`;
        device.slipFiles.keep("photo", name);
        return name;
    };

    // The remarks tell each version of each order from every other.
    const save = (draft, form, n) => {
        const next = {
            ...form,
            lines: [
                {
                    ...form.lines[0],
                    unitPrice: price,
                    requestedQty: 1 + (n % 7),
                },
            ],
            remarks: `${draft.id}/${newId()}`,
        };
        ledger.act(
            draft.id,
            "save",
            next,
            drafts().save({ ...draft, form: next }),
        );
    };

    const write = n => {
        const id = newId();
        const author = { userId: session().account.userId, newId };
        const slips = [[null], [newSlip], [newSlip, null, newSlip]][n % 3].map(
            make => make?.(id) ?? null,
        );
        // The phone's clock jumps about.
        const createdAt = new Date(Date.UTC(2027, 0, n)).toISOString();
        ledger.open(id, author.userId);
        save(
            { id, createdAt },
            formOf(author, { quantities: { scarce: 1 }, slips }),
            n,
        );
        return drafts().drafts.find(draft => draft.id === id);
    };

    const edit = (draft, n) => {
        const [first, ...rest] = draft.form.payments;
        const slipLocalPath = n % 2 ? newSlip(draft.id) : first.slipLocalPath;
        save(
            draft,
            { ...draft.form, payments: [{ ...first, slipLocalPath }, ...rest] },
            n,
        );
    };

    const ask = kind => draft =>
        ledger.act(draft.id, kind, draft.form, drafts()[kind](draft.id));

    const onDraft = (statuses, action) => n => {
        const fitting = drafts()?.drafts.filter(({ status }) =>
            statuses.includes(status),
        );
        return fitting?.length > 0 && action(choose(fitting, n), n);
    };

    const setStock = stock => api.backOffice.updateProduct("scarce", { stock });

    const actions = {
        write: n => drafts() && write(n),
        order: n => drafts() && ask("submit")(write(n)),
        edit: onDraft(["draft", "queued"], edit),
        submit: onDraft(["draft"], ask("submit")),
        mend: onDraft(["draft"], (draft, n) => {
            edit(draft, n);
            ask("submit")(drafts().drafts.find(({ id }) => id === draft.id));
        }),
        reopen: onDraft(["queued"], ask("reopen")),
        remove: onDraft(["draft", "queued"], ask("remove")),

        sendNow: () => session().account?.sender.getState().sendNow(),
        foreground: () => world.services().onForeground(),
        setNetwork: n => device.network.set(n % 3 > 0),
        kill: world.killAndRestart,
        changeUser: n => {
            if (session().phase === "signedIn") {
                session().signOut();
                signInAs(choose(USER_IDS, n));
            }
        },
        loseSlipFile: n => {
            const name = choose(device.slipFiles.names(), n);
            if (name) {
                ledger.loseSlip(name);
                device.slipFiles.remove(name);
            }
        },

        // With stock back, a post that was given up on can pass where its retry didn't.
        deliverLate: pick => {
            setStock(1000);
            world.runEvent({ pick, isLate: true });
        },
        expireSessions: () => api.conditions.expireSessions(),
        setStock: n => setStock(choose([0, 10, 1000, 1000], n)),
        sellOut: () => setStock(0),
        setPrice: () => {
            price = price === 500 ? 550 : 500;
            api.backOffice.updateProduct("scarce", { dealerPrice: price });
        },
        forgetUploads: () =>
            api.backOffice
                .dump()
                .slips.forEach(({ id }) =>
                    api.backOffice.update("slips", id, { uploadedBy: null }),
                ),
    };

    return { actions, signInAs, signInIfAsked };
};
