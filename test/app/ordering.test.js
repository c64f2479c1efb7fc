import { openPhone } from "./support/phone.jsx";
import {
    choose,
    expectAbsent,
    expectShown,
    field,
    fill,
    openTab,
    tap,
} from "./support/user.js";
import {
    setQuantity,
    chooseBank,
    next,
    prepareOrder,
    startOrder,
    submit,
} from "./support/wizard.js";

test("a dealer places an order through all five steps", async () => {
    const { api } = await openPhone("rahim");
    await tap("New order");

    expectShown("Step 1 of 5");
    await choose(/Rahim Depot/);

    expectShown("Step 2 of 5");
    await tap(/^Shower Tray/);
    expectShown("Out of stock", /can't be added/);
    await setQuantity("Floor Tile", "3");
    await fill("Name or code", "b১০০");
    expectAbsent("Floor Tile");
    await setQuantity("Wash Basin", "২");
    expectShown("৳950");
    await next();

    expectShown("Step 3 of 5");
    await tap("Fill in ৳950 due");
    await choose("Cheque");
    expectShown(/reference number is required/);
    await fill("Cheque number", "০০42");
    await chooseBank();
    await tap("Camera");
    await next();

    expectShown("Step 4 of 5");
    await fill("Tiles", "750");
    expectShown("Paid 950 / Allocated 750");
    await fill("Sanitary", "200");
    await next();

    expectShown("Step 5 of 5");
    expect(field("Delivery address")).toHaveDisplayValue(
        "2 Mill Road, Rangpur",
    );
    await choose("Company");
    await fill("Loading instructions", "Basins on top");
    await fill("Remarks", "জরুরি");
    await next();

    await submit();
    expectShown("Order placed", "FM-000001", "Pending");
    expect(api.backOffice.orders()).toMatchObject([
        {
            locationId: "rahimDepot",
            lines: [
                { productId: "tile", requestedQty: 3 },
                { productId: "basin", requestedQty: 2 },
            ],
            payments: [
                {
                    amount: 950,
                    type: "cheque",
                    refNo: "0042",
                    branchId: "riverBranch",
                    slipUrl: expect.any(String),
                },
            ],
            allocations: [
                { creditAreaId: "sanitaryArea", amount: 200 },
                { creditAreaId: "tileArea", amount: 750 },
            ],
            transportType: "company",
            loadingInstructions: "Basins on top",
            remarks: "জরুরি",
        },
    ]);
});

test("Submit sends nothing while there is a fault, and a tap on the fault goes to its step", async () => {
    const { api } = await openPhone("rahim");
    await prepareOrder();
    await openTab("Allocation");
    await fill("Tiles", "700");
    await openTab("Review");
    await submit();
    expectShown("Not submitted: 1 thing to fix");
    expect(api.backOffice.orders()).toEqual([]);

    await tap(/Paid 750 \/ Allocated 700/);
    expect(field("Tiles")).toHaveDisplayValue("700");
});

test("an order queued offline comes back if stock fell, and goes once it is mended", async () => {
    const { api, setOnline } = await openPhone("rahim");
    await setOnline(false);
    await prepareOrder();
    await submit();
    expectShown("Not sent yet", "Queued");

    api.backOffice.updateProduct("tile", { stock: 2 });
    await setOnline(true);
    expectShown("The order came back", /^\S+: Only 2 left in stock$/);

    await tap("Fix order");
    await tap("Reduce to 2");
    await submit();
    expectShown("Order placed", "Advance");
    expect(api.backOffice.orders()).toMatchObject([
        { total: 500, paidTotal: 750 },
    ]);
});

test("money in a sole credit area is not moved unseen when the area is replaced", async () => {
    const { api, foreground } = await openPhone("rahim");
    const keepOnly = async area => {
        api.backOffice.update("dealers", "rahimCo", {
            creditAreaIds: [area],
        });
        await foreground();
    };
    await keepOnly("sanitaryArea");
    await startOrder();
    await next();
    await fill("Amount", "750");
    await next();
    await keepOnly("tileArea");
    expect(field("Sanitary (closed)")).toHaveDisplayValue("750");
    expect(field("Tiles")).toHaveDisplayValue("");
});
