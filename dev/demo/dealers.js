// The businesses are invented. The places are real.
export const ZONES = [
    { id: "dhaka", name: "Dhaka" },
    { id: "chattogram", name: "Chattogram" },
];

export const CREDIT_AREAS = [
    ["tiles", "1100", "Tiles"],
    ["sanitary", "1200", "Sanitaryware"],
    ["tableware", "1300", "Tableware"],
].map(([id, code, name]) => ({ id, code, name, active: true }));

export const CREDIT_AREA_OF_CATEGORY = {
    wall: "tiles",
    floor: "tiles",
    sanitary: "sanitary",
    tableware: "tableware",
};

const ALL_AREAS = CREDIT_AREAS.map(area => area.id);
const BUILDING_AREAS = ["tiles", "sanitary"];

export const DEALERS = [
    ["rahman", "DHK-014", "Rahman Tiles & Sanitary", "dhaka", ALL_AREAS],
    ["madina", "DHK-027", "Madina Tiles House", "dhaka", ["tiles"]],
    ["bhuiyan", "DHK-031", "M/S Bhuiyan Traders", "dhaka", BUILDING_AREAS],
    ["saha", "DHK-046", "Saha & Sons Ceramic Gallery", "dhaka", ALL_AREAS],
    ["amanat", "CTG-008", "Shah Amanat Ceramics", "chattogram", ALL_AREAS],
    ["gomti", "CTG-019", "Gomti Sanitary Mart", "chattogram", BUILDING_AREAS],
].map(([id, code, name, zoneId, creditAreaIds]) => ({
    id,
    code,
    name,
    zoneId,
    creditAreaIds,
}));

const ADDRESSES = {
    rahman: {
        "Hatirpool showroom":
            "42 Bir Uttam C R Datta Road, Hatirpool, Dhaka 1205",
        "Keraniganj godown":
            "Plot 17, Kadamtali, Zinzira, Keraniganj, Dhaka 1310",
        "Uttara outlet":
            "House 9, Sonargaon Janapath, Sector 11, Uttara, Dhaka 1230",
    },
    madina: {
        "Mirpur shop": "618 Begum Rokeya Sarani, Kazipara, Mirpur, Dhaka 1216",
    },
    bhuiyan: {
        "Chowrasta showroom": "Bhuiyan Plaza, Chandana Chowrasta, Gazipur 1702",
        "Tongi godown": "23 Station Road, Tongi, Gazipur 1710",
    },
    saha: {
        "Chashara showroom": "155 B B Road, Chashara, Narayanganj 1400",
        "Fatullah godown": "Holding 64, Panchabati, Fatullah, Narayanganj 1420",
    },
    amanat: {
        "Agrabad showroom": "1132 Sheikh Mujib Road, Agrabad, Chattogram 4100",
        "Sagarika godown": "Plot 8, Sagarika Road, Pahartali, Chattogram 4219",
    },
    gomti: {
        "Cumilla showroom": "76 Laksam Road, Kandirpar, Cumilla 3500",
        "Feni outlet": "210 S S K Road, Feni 3900",
    },
};

export const LOCATIONS = Object.entries(ADDRESSES).flatMap(
    ([dealerId, addressByName]) =>
        Object.entries(addressByName).map(([name, address], at) => ({
            id: `${dealerId}-${at + 1}`,
            dealerId,
            name,
            address,
            active: true,
        })),
);
