import { setImmediate } from "node:timers/promises";
import { createMemoryDevice } from "../../../dev/device/memoryDevice.js";
import { createMemoryApi } from "../../../dev/memoryApi/index.js";
import { createServices } from "../../../src/Sync/services.js";
import { createSmallCompany, PASSWORD } from "../../support/smallCompany.js";
import { formOf } from "./forms.js";
import { tapApi } from "./tapApi.js";

const { users } = createSmallCompany();

export const credentialsOf = userId => ({
    employeeId: users.find(({ id }) => id === userId).employeeId,
    password: PASSWORD,
});

// Its clock moves with each request, so no two orders share an instant.
const createSmallApi = () => {
    let time = Date.parse("2027-01-07T04:00:00Z");
    return createMemoryApi(createSmallCompany(), { now: () => ++time });
};

/** Lets all work finish that waits on neither a timer nor a held call. */
export const settle = async () => {
    for (let turn = 0; turn < 20; turn += 1) {
        await setImmediate();
    }
};

/** The real services on an in-memory device, stopped when the test `t` ends. */
export const openPhone = async (t, options = {}) => {
    const {
        api = createSmallApi(),
        device = createMemoryDevice(),
        userId = "rahim",
    } = options;
    const { tapped, ...tap } = tapApi(api);
    const stateOf = name => () => phone.account()[name].getState();

    const phone = {
        api,
        device,
        ...tap,
        services: null,
        session: () => phone.services.session.getState(),
        account: () => phone.session().account,
        drafts: stateOf("drafts"),
        sender: stateOf("sender"),
        reference: stateOf("reference"),
        history: stateOf("history"),
        habits: stateOf("habits"),
        draft: id => phone.drafts().drafts.find(draft => draft.id === id),
        serverIds: () => api.backOffice.orders().map(({ id }) => id),

        restart: async () => {
            phone.services?.stop();
            await settle();
            phone.services = createServices({ api: tapped, device });
            await phone.services.start();
            await settle();
        },
        signIn: async id => {
            await phone.session().signIn(credentialsOf(id));
            await settle();
        },
        setOnline: async isOnline => {
            api.conditions.set({ offline: !isOnline });
            device.network.set(isOnline);
            await settle();
        },

        /** Saves a new draft, as the wizard would, and gives its id. */
        write: async ({
            createdAt = new Date().toISOString(),
            ...fields
        } = {}) => {
            for (const name of fields.slips ?? []) {
                await device.slipFiles.keep(`photo of ${name}`, name);
            }
            const id = device.newId();
            const author = {
                userId: phone.account().userId,
                newId: device.newId,
            };
            const form = formOf(author, fields);
            await phone
                .drafts()
                .save({ id, createdAt, form, wizard: { step: "review" } });
            return id;
        },
        edit: (id, fields) => {
            const draft = phone.draft(id);
            return phone
                .drafts()
                .save({ ...draft, form: { ...draft.form, ...fields } });
        },
        submit: async id => {
            await phone.drafts().submit(id);
            await settle();
            return id;
        },
        order: async fields => phone.submit(await phone.write(fields)),
    };

    t.after(() => phone.services.stop());
    await phone.restart();
    if (userId) {
        await phone.signIn(userId);
    }
    return phone;
};
