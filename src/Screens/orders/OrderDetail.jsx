import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import Fact from "../../Components/Fact";
import Notice from "../../Components/Notice";
import Spread from "../../Components/Spread";
import StatusBadge from "../../Components/StatusBadge";
import { useWords } from "../../Components/words";
import OrderSummary from "../summary/OrderSummary";
import LineStages from "./LineStages";

const OrderDetail = ({ order }) => {
    const { t, dateTime } = useWords();
    const above = (
        <>
            <Card>
                <Spread>
                    <AppText variant="title" selectable>
                        {order.number}
                    </AppText>
                    <StatusBadge status={order.status} />
                </Spread>
                <Fact label={dateTime(order.submittedAt)}>
                    {order.dealerName}
                </Fact>
            </Card>
            {order.cancelReason && (
                <Notice
                    tone="danger"
                    title={t("approval.reason")}
                    hint={order.cancelReason}
                />
            )}
        </>
    );
    const history = (
        <Card icon="history" title={t("summary.history")}>
            {order.events.map(event => (
                <Fact key={event.to} label={dateTime(event.at)}>
                    {t(`events.${event.to}`, { name: event.byName })}
                </Fact>
            ))}
        </Card>
    );
    return (
        <OrderSummary
            order={order}
            above={above}
            below={history}
            LineDetail={LineStages}
        />
    );
};

export default OrderDetail;
