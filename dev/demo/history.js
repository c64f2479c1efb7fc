// A year of orders, each made by the same rules that the server applies.
import {
    acceptOrder,
    approveOrder,
    cancelOrder,
    reviseOrder,
} from "../../rules/decisions.js";
import { formatOrderNumber } from "../../rules/orderTerms.js";
import { CREDIT_AREA_OF_CATEGORY } from "./dealers.js";
import {
    addLine,
    cutFirstLine,
    drawId,
    drawSubmission,
    MAX_QUANTITY,
} from "./orderBodies.js";
import { planOrders } from "./orderPlans.js";
import { createRandom } from "./random.js";
import { productsWithReservations } from "./reservations.js";

const BEST_SELLERS = 400;

const CANCEL_REASONS = [
    "The payment has not reached our account.",
    "The same order was placed twice.",
    "ডিলারের অনুরোধে বাতিল করা হলো।",
    "Over the credit limit. Please clear the dues first.",
];

const playOut = (plan, { company, bestSellers, orders, random }) => {
    const { dealer, lineCount } = plan;
    const proprietor = company.users.find(user => user.dealerId === dealer.id);
    const incharge = company.users.find(
        user => user.role === "zi" && user.zoneId === dealer.zoneId,
    );
    const carried = bestSellers.filter(({ categoryId }) =>
        dealer.creditAreaIds.includes(CREDIT_AREA_OF_CATEGORY[categoryId]),
    );
    const named = productsWithReservations({
        products: random.sample(carried, lineCount + 1),
        orders,
    });
    const [extra, ...products] = named;
    const slip = plan.hasSlip && {
        id: drawId(random),
        uploadedBy: proprietor.id,
    };
    const slipUrl = slip ? `/slips/${slip.id}` : null;
    const contextOf = (user, time) => ({
        user,
        now: new Date(time).toISOString(),
        rows: { ...company, products: named },
        ownSlips: [slipUrl],
    });
    const review = contextOf(incharge, plan.reviewTime);

    let order = acceptOrder(
        drawSubmission({ dealer, products, slipUrl }, company, random),
        contextOf(proprietor, plan.time),
    );
    if (plan.hasAddedLine && products.length > 0) {
        order = reviseOrder(order, addLine(order, extra, random), review);
    }
    if (plan.hasCut && products.length > 0) {
        order = reviseOrder(order, cutFirstLine(order), review);
    }
    if (plan.status === "approved") {
        order = approveOrder(order, {}, review);
    }
    if (plan.status === "cancelled") {
        const reason = random.pick(CANCEL_REASONS);
        order = cancelOrder(order, { reason }, review);
    }
    return { order, slip };
};

export const generateHistory = (company, { slipBytes, seed, now }) => {
    const random = createRandom(seed);
    const bestSellers = company.products
        .filter(product => product.stock >= 8 * MAX_QUANTITY)
        .slice(0, BEST_SELLERS);
    const orders = [];
    const slips = [];

    const plans = planOrders(company.dealers, new Date(now).getTime(), random);
    for (const plan of plans) {
        const { order, slip } = playOut(plan, {
            company,
            bestSellers,
            orders,
            random,
        });
        orders.push({ ...order, number: formatOrderNumber(orders.length + 1) });
        if (slip) {
            slips.push({ ...slip, type: "image/jpeg", bytes: slipBytes });
        }
    }
    return { orders, slips };
};
