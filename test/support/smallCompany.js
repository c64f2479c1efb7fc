export const PASSWORD = "correct horse";

const rows = (fields, lists, shared = {}) =>
    lists.map(values => ({
        ...shared,
        ...Object.fromEntries(values.map((value, at) => [fields[at], value])),
    }));

const ACTIVE = { active: true };

// prettier-ignore
const products = () => rows(
    ["id", "code", "nameEn", "nameBn", "categoryId", "dealerPrice", "mrp", "stock", "active"],
    [
        ["basin", "B-100", "Wash Basin", "ওয়াশ বেসিন", "sanitary", 100, 120, 1000],
        ["scarce", "C-500", "Commode", "কমোড", "sanitary", 500, 650, 10],
        ["soldOut", "S-300", "Shower Tray", "শাওয়ার ট্রে", "sanitary", 300, 360, 0],
        ["tile", "T-250", "Floor Tile", "ফ্লোর টাইলস", "tiles", 250, 300, 1000],
        ["retired", "T-900", "Old Wall Tile", "পুরনো ওয়াল টাইলস", "tiles", 90, 110, 50, false],
        ["unpriced", "T-999", "New Wall Tile", "", "tiles", null, null, 50],
    ],
    { ...ACTIVE, unit: "pcs" },
);

const ZONE_NAMES = { north: "North", south: "South" };

const users = () =>
    rows(
        ["id", "employeeId", "role", "name", "dealerId", "zoneId"],
        [
            ["rahim", "D-1", "dealer", "Abdur Rahim", "rahimCo", "north"],
            ["karim", "D-2", "dealer", "Fazlul Karim", "karimCo", "north"],
            ["salma", "D-3", "dealer", "Salma Khatun", "salmaCo", "south"],
            ["northZi", "Z-1", "zi", "Nasrin Akter", null, "north"],
            ["northDeputy", "Z-2", "zi", "Tanvir Hasan", null, "north"],
            ["southZi", "Z-3", "zi", "Shafiq Islam", null, "south"],
        ],
        {
            password: PASSWORD,
            reportingTo: "Head of Sales",
            phone: "01700000000",
        },
    ).map(user => ({
        ...user,
        zoneName: ZONE_NAMES[user.zoneId],
        email: `${user.id}@example.com`,
        routePlan: [{ day: "Sunday", area: "Town centre" }],
    }));

/** A handful of rows with telling ids. Every user's password is PASSWORD. */
export const createSmallCompany = () => ({
    zones: rows(["id", "name"], Object.entries(ZONE_NAMES)),
    categories: rows(
        ["id", "nameEn", "nameBn", "sort"],
        [
            ["tiles", "Tiles", "টাইলস", 1],
            ["sanitary", "Sanitary Ware", "স্যানিটারি পণ্য", 2],
        ],
    ),
    products: products(),
    dealers: rows(
        ["id", "code", "name", "zoneId", "creditAreaIds"],
        [
            ["karimCo", "K-01", "Karim Ceramics", "north", ["tileArea"]],
            [
                "rahimCo",
                "R-01",
                "Rahim Traders",
                "north",
                ["sanitaryArea", "tileArea"],
            ],
            ["salmaCo", "S-01", "Salma Enterprise", "south", ["southArea"]],
        ],
    ),
    locations: rows(
        ["id", "dealerId", "name", "address", "active"],
        [
            ["karimShop", "karimCo", "Karim Shop", "3 Bazar Road, Bogura"],
            ["rahimDepot", "rahimCo", "Rahim Depot", "2 Mill Road, Rangpur"],
            ["rahimClosed", "rahimCo", "Rahim Old Yard", "9 Ghat Road", false],
            ["rahimShop", "rahimCo", "Rahim Shop", "1 Station Road, Rangpur"],
            ["salmaShop", "salmaCo", "Salma Shop", "4 Port Road, Khulna"],
        ],
        ACTIVE,
    ),
    banks: rows(
        ["id", "name"],
        [
            ["hillBank", "Hill Bank"],
            ["riverBank", "River Bank"],
        ],
        ACTIVE,
    ),
    branches: rows(
        ["id", "bankId", "name", "routingNo"],
        [
            ["hillBranch", "hillBank", "Bandarban", null],
            ["riverBranch", "riverBank", "Motijheel", "010010048"],
        ],
        ACTIVE,
    ),
    accounts: rows(
        ["id", "bankId", "accountNo", "title"],
        [["collections", "riverBank", "0012345678", "Sales Collections"]],
        ACTIVE,
    ),
    creditAreas: rows(
        ["id", "code", "name"],
        [
            ["sanitaryArea", "SAN", "Sanitary"],
            ["southArea", "STH", "South Projects"],
            ["tileArea", "TIL", "Tiles"],
        ],
        ACTIVE,
    ),
    users: users(),
    orders: [],
    slips: [],
});
