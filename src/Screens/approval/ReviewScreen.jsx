import { useState } from "react";

import CatalogueWait from "../../Components/CatalogueWait";
import Notice from "../../Components/Notice";
import Screen from "../../Components/Screen";
import { useReference } from "../../Components/services";
import TitleBar from "../../Components/TitleBar";
import { useWords } from "../../Components/words";
import OrderDetail from "../orders/OrderDetail";
import { useOrder } from "../orders/orderQueries";
import OrderWait from "../orders/OrderWait";
import ReviewEditor from "./ReviewEditor";

const ReviewScreen = ({ route }) => {
    const { t } = useWords();
    const query = useOrder(route.params.id);
    const hasCatalogue = useReference(state => state.phase === "ready");
    const [section, setSection] = useState("products");
    // The version being edited. It changes only when the ZI saves or reloads.
    const [opened, setOpened] = useState(null);
    if (!opened && query.data && !query.isFetching) {
        setOpened({ order: query.data, round: 0 });
    }

    if (!opened) {
        return <OrderWait title={t("approval.review")} query={query} />;
    }
    const { order, wasSaved, round } = opened;
    const reopen = next => setOpened({ ...next, round: round + 1 });
    if (order.status === "pending" && hasCatalogue) {
        const reload = async () =>
            reopen({ order: (await query.refetch()).data });
        return (
            <ReviewEditor
                key={round}
                order={order}
                latest={query.data}
                wasSaved={wasSaved}
                section={section}
                onOpenSection={setSection}
                onSaved={saved => reopen({ order: saved, wasSaved: true })}
                onReload={reload}
            />
        );
    }
    return (
        <Screen header={<TitleBar title={order.number} />}>
            {hasCatalogue ? (
                <>
                    <Notice
                        isStrip
                        icon="lock-outline"
                        title={t("approval.readOnly")}
                    />
                    <OrderDetail order={order} />
                </>
            ) : (
                <CatalogueWait />
            )}
        </Screen>
    );
};

export default ReviewScreen;
