import { memo, useCallback } from "react";

import { LIMITS } from "../../../../rules/limits";
import ResultList from "../../../Components/ResultList";
import { useWords } from "../../../Components/words";
import NoProducts from "./NoProducts";
import ProductRow from "./ProductRow";
import ResultsHeading from "./ResultsHeading";

/** `declined` is `{ id, reasonKey }`, for a product that was tapped and can't be added. */
const ProductResults = ({ search, declined, onChoose }) => {
    const { t } = useWords();
    const renderProduct = useCallback(
        ({ item }) => (
            <ProductRow
                product={item}
                whyDeclined={
                    declined?.id === item.id
                        ? t(declined.reasonKey, { max: LIMITS.lines })
                        : null
                }
                onPress={onChoose}
            />
        ),
        [declined, onChoose, t],
    );
    return (
        <ResultList
            data={search.products}
            renderItem={renderProduct}
            ListHeaderComponent={
                <ResultsHeading
                    count={search.products.length}
                    isApproximate={search.isApproximate}
                />
            }
            ListEmptyComponent={<NoProducts search={search} />}
        />
    );
};

export default memo(ProductResults);
