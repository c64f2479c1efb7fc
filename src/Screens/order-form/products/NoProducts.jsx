import EmptyState from "../../../Components/EmptyState";
import { useWords } from "../../../Components/words";
import { ALL_CATEGORIES } from "./useProductSearch";

const NoProducts = ({ search }) => {
    const { t } = useWords();
    if (search.countInAll > 0) {
        return (
            <EmptyState
                icon="filter-outline"
                title={t("products.noneInCategory")}
                action={{
                    title: t("products.showAll", { count: search.countInAll }),
                    onPress: () => search.setCategoryId(ALL_CATEGORIES),
                }}
            />
        );
    }
    return search.text ? (
        <EmptyState
            icon="magnify"
            title={t("search.none")}
            hint={t("products.noneHint")}
        />
    ) : (
        <EmptyState
            icon="view-grid-outline"
            title={t("products.emptyCatalogue")}
            hint={t("common.askOffice")}
        />
    );
};

export default NoProducts;
