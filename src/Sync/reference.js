import { createStore } from "zustand/vanilla";
import { openStoredReference, SECTIONS } from "../stores/storedReference.js";
import { oneRunAtATime } from "../stores/turns.js";
import { addCorrections, correctSection } from "./corrections.js";

const mapSections = valueOf =>
    Object.fromEntries(SECTIONS.map(section => [section, valueOf(section)]));

const NO_COPY = {
    data: mapSections(section => (section === "stock" ? {} : [])),
    corrections: {},
    refreshedAt: null,
};

export const createReference = ({ device, user, client, canSend, onUser }) => {
    const stored = openStoredReference(device, user.id);
    const store = createStore(() => ({
        user,
        phase: "loading",
        data: NO_COPY.data,
        refreshedAt: null,
        isRefreshing: false,
        saveFailed: false,
        refresh: () => refresh(),
    }));
    let copy = NO_COPY;
    let loading = null;
    const hasData = () => copy.data !== NO_COPY.data;

    // What didn't change keeps its identity, so no search index is built again.
    const show = next => {
        const shown = store.getState().data;
        const isSame = section =>
            next.data[section] === copy.data[section] &&
            next.corrections[section] === copy.corrections[section];
        const sectionOf = name =>
            isSame(name)
                ? shown[name]
                : correctSection(name, next.data[name], next.corrections[name]);
        const data = SECTIONS.every(isSame) ? shown : mapSections(sectionOf);
        copy = next;
        store.setState({
            data,
            refreshedAt: next.refreshedAt,
            ...(hasData() && { phase: "ready" }),
        });
    };

    const load = () => {
        loading ??= stored.read().then(found => found && show(found));
        return loading;
    };

    const save = oneRunAtATime(async () => {
        try {
            await stored.write(copy);
            store.setState({ saveFailed: false });
        } catch {
            store.setState({ saveFailed: true });
        }
    });

    const takeUser = async latest => {
        if (JSON.stringify(latest) !== JSON.stringify(store.getState().user)) {
            store.setState({ user: latest });
            await onUser(latest);
        }
    };

    const fetchChanges = async () => {
        const asked = copy;
        const reply = await client.getReference(asked.cursor);
        show({
            cursor: reply.cursor,
            data: mapSections(section => reply[section] ?? asked.data[section]),
            // A refusal that came meanwhile may be newer than this reply.
            corrections: copy === asked ? {} : copy.corrections,
            refreshedAt: Date.now(),
        });
        if (reply.user) {
            await takeUser(reply.user);
        }
        await save();
    };

    const refresh = oneRunAtATime(async () => {
        await load();
        if (hasData() && !canSend()) {
            return;
        }
        store.setState({
            isRefreshing: true,
            phase: hasData() ? "ready" : "loading",
        });
        // With a copy to go on, a failed refresh is silent.
        await fetchChanges().catch(() => {});
        store.setState({
            isRefreshing: false,
            phase: hasData() ? "ready" : "failed",
        });
    });

    return {
        store,
        refresh,

        /** Resolves once there is data to show, or the first sync has failed. */
        open: async () => {
            const refreshed = refresh();
            await load();
            if (!hasData()) {
                await refreshed;
            }
        },

        /** Takes in what the faults of a refused order tell of today's data. */
        correct: async (body, faults) => {
            await load();
            const corrections = addCorrections(copy.corrections, body, faults);
            show({ ...copy, corrections });
            if (hasData()) {
                await save();
            }
        },

        retry: () => store.getState().saveFailed && save(),
        close: stored.close,
    };
};
