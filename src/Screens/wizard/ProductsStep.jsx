import { useState } from "react";

import { useOrderFormContext } from "../order-form/orderFormContext";
import ProductFinder from "../order-form/products/ProductFinder";

const ProductsStep = () => {
    const { form } = useOrderFormContext();
    const [startsEmpty] = useState(() => form.getValues("lines").length === 0);
    return <ProductFinder autoFocus={startsEmpty} />;
};

export default ProductsStep;
