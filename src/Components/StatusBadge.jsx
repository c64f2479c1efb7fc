import { STATUS_LOOKS } from "../Config/statuses";
import Badge from "./Badge";
import { useWords } from "./words";

const StatusBadge = ({ status }) => (
    <Badge {...STATUS_LOOKS[status]}>
        {useWords().t(`statuses.${status}`)}
    </Badge>
);

export default StatusBadge;
