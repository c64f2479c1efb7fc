import { useCallback, useMemo, useRef, useState } from "react";
import { Keyboard } from "react-native";

import { LIMITS } from "../../../../rules/limits";
import { availableFor } from "../../../../rules/orderFaults";
import { isOrderable } from "../../../../rules/reference";
import Chips from "../../../Components/Chips";
import SearchBox from "../../../Components/SearchBox";
import { useHaptics, useReference } from "../../../Components/services";
import { STAYS_FOCUSED } from "../../../Components/TextBox";
import { useWords } from "../../../Components/words";
import { useOrderFormContext } from "../orderFormContext";
import ProductResults from "./ProductResults";
import QuantityDialog from "./QuantityDialog";
import { ALL_CATEGORIES, useProductSearch } from "./useProductSearch";

const whyNotAddable = (product, { order, context }) => {
    if (order.lines.some(line => line.productId === product.id)) {
        return null;
    }
    if (!isOrderable(product)) {
        return "products.noPriceWhy";
    }
    if (availableFor({ productId: product.id }, context) === 0) {
        return "products.outOfStockWhy";
    }
    return order.lines.length >= LIMITS.lines ? "faults.tooMany_lines" : null;
};

/** The catalogue: search, tap, type a quantity, and back to the search. */
const ProductFinder = ({ autoFocus, onAdded }) => {
    const { t, nameOf } = useWords();
    const playHaptic = useHaptics();
    const { checks, lineActions } = useOrderFormContext();
    const categories = useReference(state => state.data.categories);
    const search = useProductSearch();
    const searchBox = useRef(null);
    const [openLine, setOpenLine] = useState(null);
    const [declined, setDeclined] = useState(null);

    const tabs = useMemo(
        () => [
            { value: ALL_CATEGORIES, title: t("products.all") },
            ...categories.map(category => ({
                value: category.id,
                title: nameOf(category),
            })),
        ],
        [categories, t, nameOf],
    );

    const choose = useCallback(
        product => {
            const reasonKey = whyNotAddable(product, checks.getState());
            setDeclined(reasonKey && { id: product.id, reasonKey });
            if (reasonKey) {
                playHaptic("error");
            } else {
                setOpenLine(lineActions.lineFor(product));
            }
        },
        [checks, lineActions, playHaptic],
    );

    const chooseSoleMatch = () => {
        if (search.products.length === 1 && !search.isApproximate) {
            choose(search.products[0]);
        } else {
            Keyboard.dismiss();
        }
    };

    return (
        <>
            <SearchBox
                ref={searchBox}
                label={t("products.search")}
                autoFocus={autoFocus}
                value={search.text}
                onChangeText={search.type}
                {...STAYS_FOCUSED}
                onSubmitEditing={chooseSoleMatch}
            />
            <Chips
                scrolls
                label={t("products.category")}
                options={tabs}
                value={search.categoryId}
                onChange={search.setCategoryId}
            />
            <ProductResults
                search={search}
                declined={declined}
                onChoose={choose}
            />
            {openLine && (
                <QuantityDialog
                    line={openLine}
                    onDone={onAdded ?? (() => searchBox.current.select())}
                    onClose={() => setOpenLine(null)}
                />
            )}
        </>
    );
};

export default ProductFinder;
