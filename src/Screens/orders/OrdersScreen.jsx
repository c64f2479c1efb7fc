import { useCallback, useMemo, useState } from "react";

import { UNSENT_STATUSES } from "../../../rules/orderTerms";
import { createOrderFilter, daysOf, PERIODS } from "../../../rules/periods";
import Chips from "../../Components/Chips";
import EmptyState from "../../Components/EmptyState";
import Screen from "../../Components/Screen";
import { useAccount } from "../../Components/services";
import TitleBar from "../../Components/TitleBar";
import { useWords } from "../../Components/words";
import OrderFilters from "./OrderFilters";
import OrderPages from "./OrderPages";
import { useOrderPages } from "./orderQueries";
import RangeDialog from "./RangeDialog";
import { useUnsentRows } from "./useUnsentRows";

const ALL_TIME = "all";
const NO_ORDERS = { orders: [], next: null };

const OrdersScreen = ({ route, navigation }) => {
    const { t } = useWords();
    const { client } = useAccount();
    const [filter, setFilter] = useState({ status: route.params?.status });
    const [isPickingRange, setIsPickingRange] = useState(false);
    const change = fields => setFilter({ ...filter, ...fields });

    const { query, orders: sent } = useOrderPages(["list", filter], cursor =>
        UNSENT_STATUSES.includes(filter.status)
            ? NO_ORDERS
            : client.listOrders({ ...filter, cursor }),
    );
    const unsent = useUnsentRows();
    const orders = useMemo(() => {
        // After a lost reply, an order is on the server and still in the queue.
        const sentIds = new Set(sent.map(({ id }) => id));
        const isListed = createOrderFilter(filter, Date.now());
        return [
            ...unsent.filter(row => isListed(row) && !sentIds.has(row.id)),
            ...sent,
        ];
    }, [sent, unsent, filter]);

    const choosePeriod = period =>
        period === "custom"
            ? setIsPickingRange(true)
            : change({
                  period: period === ALL_TIME ? undefined : period,
                  from: undefined,
                  to: undefined,
              });

    const open = useCallback(
        ({ id, draft }) =>
            draft
                ? navigation.navigate("Unsent")
                : navigation.navigate("Order", { id }),
        [navigation],
    );

    return (
        <Screen header={<TitleBar title={t("orders.title")} />}>
            <Chips
                scrolls
                label={t("orders.period")}
                options={[ALL_TIME, ...PERIODS].map(value => ({
                    value,
                    title: t(`periods.${value}`),
                }))}
                value={filter.period ?? ALL_TIME}
                onChange={choosePeriod}
            />
            <OrderPages
                key={filter.period}
                query={query}
                orders={orders}
                heading={<OrderFilters filter={filter} onChange={change} />}
                empty={
                    <EmptyState
                        icon="clipboard-text-outline"
                        title={t("orders.none")}
                        hint={t("orders.noneHint")}
                    />
                }
                onOpen={open}
            />
            {isPickingRange && (
                <RangeDialog
                    initialDays={daysOf(
                        { ...filter, period: filter.period ?? "today" },
                        Date.now(),
                    )}
                    onApply={days => {
                        setIsPickingRange(false);
                        change({ period: "custom", ...days });
                    }}
                    onClose={() => setIsPickingRange(false)}
                />
            )}
        </Screen>
    );
};

export default OrdersScreen;
