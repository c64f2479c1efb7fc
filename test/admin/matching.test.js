import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { createImporter } from "../support/admin.js";
import { serveSmallCompany } from "../support/server.js";

const counts = (added, changed, unchanged) =>
    new RegExp(`: ${added} added, ${changed} changed, ${unchanged} unchanged`);

describe("matching imported rows", () => {
    const server = serveSmallCompany();
    const { importCsv, assertRefused, select } = createImporter(server);

    it("takes names that differ by case, spacing or Unicode form for one", async () => {
        await importCsv("zones", ["name", "বগু\u09dcা ১"]);
        assert.match(
            await importCsv("zones", ["name", " nor TH", "বগু\u09a1\u09bcা 1"]),
            counts(0, 0, 2),
        );
        await assertRefused(
            "zones",
            ["name", "Dhaka East", "Sylhet", "DHAKA\u00a0 east"],
            [/^Row 4, column A \(name\): repeats row 2/],
        );
    });

    it("keeps apart codes that differ by punctuation or by how digits divide", async () => {
        const rows = ["A-1,x", "A1,x", "B 1 12,x", "B 11 2,x"];
        assert.match(
            await importCsv("credit-areas", ["code,name", ...rows]),
            counts(4, 0, 0),
        );
    });

    it("does not choose between stored rows that are spelt alike", async () => {
        await server.sql("INSERT INTO banks (name) VALUES ('HILL BANK')");
        await assertRefused("banks", "name,active\nHill Bank,no", [
            /2 stored banks have this name/,
        ]);
        await assertRefused("branches", "bank,name\nHill Bank,Ruma", [
            /"Hill Bank" matches 2 banks/,
        ]);
    });

    it("matches locations by dealer and name", async () => {
        const report = await importCsv("locations", [
            "dealer,name,address",
            'r-01,rahim shop,"House 1, Road 2, Block C,\nRangpur"',
            "K-01,Rahim Shop,Bogura",
        ]);
        assert.match(report, counts(1, 1, 0));
        assert.deepEqual(
            await select("name, address FROM locations WHERE id = 'rahimShop'"),
            [["Rahim Shop", "House 1, Road 2, Block C, Rangpur"]],
        );
    });

    it("matches accounts by bank and number, however it is punctuated", async () => {
        const header = "bank,accountNo,title";
        const report = await importCsv("accounts", [
            header,
            "River Bank,001.234-5678,Renamed",
            "Hill Bank,0012345678,Other",
        ]);
        assert.match(report, counts(1, 1, 0));
        await assertRefused(
            "accounts",
            [header, "River Bank,12345678,Renamed"],
            [/"0012345678" without its leading zeros/],
        );
    });

    it("matches branches by routing number, or else by bank and name", async () => {
        const file = [
            "bank,name,routingNo",
            "River Bank,Dilkusha,010010048",
            "River Bank,Dilkusha,010010064",
            "Hill Bank,Bandarban,020030135",
            "Hill Bank,Ruma,",
        ];
        assert.match(await importCsv("branches", file), counts(2, 2, 0));
        assert.match(await importCsv("branches", file), counts(0, 0, 4));
        await importCsv("branches", "bank,name,active\nHill Bank,Bandarban,no");
        assert.deepEqual(
            await select(`id, name, routing_no, active FROM branches
                WHERE id LIKE '%Branch' ORDER BY id`),
            [
                ["hillBranch", "Bandarban", "020030135", false],
                ["riverBranch", "Dilkusha", "010010048", true],
            ],
        );
        await assertRefused("branches", "bank,name\nRiver Bank,Dilkusha", [
            /2 stored branches have this bank and name\. Give its routingNo/,
        ]);
    });

    it("refuses two rows for one branch, by whichever key", () =>
        assertRefused(
            "branches",
            [
                "bank,name,routingNo",
                "River Bank,Motijheel,10010048",
                "River Bank,Dilkusha,010010048",
                "River Bank,Motijheel,",
            ],
            [
                /^Row 3, column C \(routingNo\): repeats row 2/,
                /^Row 4, column B \(name\): repeats row 2/,
            ],
        ));

    it("replaces a dealer's credit areas with those listed", async () => {
        const report = await importCsv("dealers", [
            "code,name,zone,creditAreas",
            'R-01,Rahim Traders,North,"til, SAN"',
            "K-01,Karim Ceramics,South,SAN; STH",
            "N-01,New Mart,north,TIL STH TIL",
        ]);
        assert.match(report, counts(1, 1, 1));
        assert.deepEqual(
            await select(`code, zone_id, array_agg(credit_area_id ORDER BY credit_area_id)
                FROM dealers JOIN dealer_credit_areas ON dealer_id = id
                GROUP BY id ORDER BY code`),
            [
                ["K-01", "south", ["sanitaryArea", "southArea"]],
                ["N-01", "north", ["southArea", "tileArea"]],
                ["R-01", "north", ["sanitaryArea", "tileArea"]],
                ["S-01", "south", ["southArea"]],
            ],
        );
    });

    it("names each row that a file refers to and the database lacks", () =>
        assertRefused(
            "dealers",
            "code,name,zone,creditAreas\nN-01,New Mart,West,TIL;XYZ",
            [
                /^Row 2, column C \(zone\): "West" .* import zones first/,
                /^Row 2, column D \(creditAreas\): "XYZ" is not the code/,
            ],
        ));
});
