// The banks' names are real. Branches, routing numbers and accounts are made up.
export const BANKS = Object.entries({
    agrani: "Agrani Bank PLC",
    asia: "Bank Asia PLC",
    brac: "BRAC Bank PLC",
    city: "City Bank PLC",
    dbbl: "Dutch-Bangla Bank PLC",
    ebl: "Eastern Bank PLC",
    islami: "Islami Bank Bangladesh PLC",
    janata: "Janata Bank PLC",
    prime: "Prime Bank PLC",
    pubali: "Pubali Bank PLC",
    sonali: "Sonali Bank PLC",
    ucb: "United Commercial Bank PLC",
}).map(([id, name]) => ({ id, name, active: true }));

export const ACCOUNTS = [
    ["collection", "pubali", "0947102003816", "Mrittika Ceramics Collection"],
    ["sales", "dbbl", "1071200045529", "Mrittika Ceramics Sales"],
    ["sanitary", "islami", "20502130100377", "Mrittika Sanitaryware"],
].map(([id, bankId, accountNo, title]) => ({
    id,
    bankId,
    accountNo,
    title,
    active: true,
}));

const PLACES =
    `Hatirpool, Motijheel, Agrabad, Mirpur, Uttara, Gulshan, Dhanmondi,
    Karwan Bazar, Nawabpur, Keraniganj, Savar, Tongi, Gazipur, Narayanganj,
    Narsingdi, Khatunganj, Pahartali, Jubilee Road, Cox's Bazar, Cumilla, Feni,
    Sylhet, Mymensingh, Tangail, Bogura, Rajshahi, Rangpur, Jashore, Khulna,
    Barishal`.split(/,\s+/);

/** Dealt to the banks in turn. Once the places run out, names take a number. */
export const generateBranches = count =>
    Array.from({ length: count }, (_, at) => {
        const bankAt = at % BANKS.length;
        const serial = Math.floor(at / BANKS.length);
        const placeAt = serial % PLACES.length;
        const round = Math.floor(serial / PLACES.length);
        const bankCode = String(10 + bankAt * 20).padStart(3, "0");
        return {
            id: `${BANKS[bankAt].id}-${serial + 1}`,
            bankId: BANKS[bankAt].id,
            name: round ? `${PLACES[placeAt]} ${round + 1}` : PLACES[placeAt],
            routingNo: `${bankCode}${26 + placeAt}${1001 + serial}`,
            active: true,
        };
    });
