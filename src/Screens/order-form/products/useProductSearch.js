import { useMemo, useState } from "react";

import { useReference } from "../../../Components/services";
import { searchOf } from "./catalogue";

export const ALL_CATEGORIES = "";

export const useProductSearch = () => {
    const catalogue = useReference(state => state.data.products);
    const [text, setText] = useState("");
    const [categoryId, setCategoryId] = useState(ALL_CATEGORIES);

    const found = useMemo(() => searchOf(catalogue)(text), [catalogue, text]);
    return useMemo(
        () => ({
            text,
            categoryId,
            setCategoryId,
            // Typing searches every category: a code must not hide behind a forgotten tab.
            type: typed => {
                setText(typed);
                setCategoryId(ALL_CATEGORIES);
            },
            products:
                categoryId === ALL_CATEGORIES
                    ? found.products
                    : found.products.filter(
                          product => product.categoryId === categoryId,
                      ),
            isApproximate: found.approximate,
            countInAll: found.products.length,
        }),
        [text, categoryId, found],
    );
};
