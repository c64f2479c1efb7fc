import { orderBody } from "../../support/orderBodies.js";
import { clientOf, createServer, openPhone } from "./phone.jsx";
import { tap } from "./user.js";

/** A ZI's phone, in the editor of Rahim's order of 3 tiles and 2 basins. */
export const openReview = async () => {
    const api = createServer();
    const rahim = await clientOf(api, "rahim");
    const { id } = await rahim.placeOrder(orderBody());
    const phone = await openPhone("northZi", api);
    await tap("Queue");
    await tap(/FM-000001/);
    return { ...phone, id, readOrder: () => rahim.getOrder(id) };
};
