// The words that demo products are made of.

/** Parses "English|বাংলা|CODE, ...". */
const terms = text =>
    text.split(",").map(entry => {
        const [en, bn, code] = entry.trim().split("|");
        return { en, bn, code };
    });

export const CATEGORY_NAMES =
    terms(`Wall Tiles|ওয়াল টাইলস|wall, Floor Tiles|ফ্লোর টাইলস|floor,
  Sanitaryware|স্যানিটারি সামগ্রী|sanitary, Tableware|তৈজসপত্র|tableware`);

export const SERIES =
    terms(`Carrara|কারারা, Calacatta|ক্যালাকাটা, Statuario|স্ট্যাচুয়ারিও, Onyx|অনিক্স,
  Travertine|ট্রাভারটাইন, Terrazzo|টেরাজো, Marble|মার্বেল, Granite|গ্রানাইট, Royal|রয়্যাল,
  Imperial|ইম্পেরিয়াল, Classic|ক্লাসিক, Premium|প্রিমিয়াম, Diamond|ডায়মন্ড, Crystal|ক্রিস্টাল,
  Galaxy|গ্যালাক্সি, Venice|ভেনিস, Verona|ভেরোনা, Milano|মিলানো, Toscana|তোসকানা, Sahara|সাহারা,
  Victoria|ভিক্টোরিয়া, Olympia|অলিম্পিয়া, Aurora|অরোরা, Orchid|অর্কিড, Lotus|লোটাস, Tulip|টিউলিপ,
  Jasmine|জেসমিন, Magnolia|ম্যাগনোলিয়া, Heritage|হেরিটেজ, Harmony|হারমনি, Mosaic|মোজাইক,
  Padma|পদ্মা, Meghna|মেঘনা, Jamuna|যমুনা, Surma|সুরমা, Teesta|তিস্তা, Karnaphuli|কর্ণফুলী,
  Shapla|শাপলা, Golap|গোলাপ, Bokul|বকুল, Krishnachura|কৃষ্ণচূড়া, Rajanigandha|রজনীগন্ধা,
  Jamdani|জামদানি, Nakshi|নকশি, Alpona|আলপনা, Sonargaon|সোনারগাঁও, Paharpur|পাহাড়পুর,
  Mainamati|ময়নামতি, Sundarban|সুন্দরবন, Nilgiri|নীলগিরি, Doel|দোয়েল, Mayur|ময়ূর,
  Moushumi|মৌসুমী, Godhuli|গোধূলি, Boishakhi|বৈশাখী, Ashar|আষাঢ়, Utsab|উৎসব,
  Rapid|র\u200d্যাপিড, Rattan|র\u200d্যাটান, Timber|টিম্বার`);

// A large catalogue has a large vocabulary, so further series names are coined from syllables.
export const SYLLABLES =
    terms(`ka|কা, ko|কো, ga|গা, ta|টা, to|টো, de|ডে, na|না, no|নো, pa|পা, fi|ফি, be|বে,
  ve|ভে, vi|ভি, ma|মা, mi|মি, mo|মো, ra|রা, ri|রি, ro|রো, la|লা, lu|লু, le|লে, sa|সা, se|সে, zi|জি`);

export const ENDINGS = terms(
    `na|না, ra|রা, no|নো, lia|লিয়া, nia|নিয়া, lla|ল্লা, nto|ন্টো, ndo|ন্ডো, sta|স্টা, rio|রিও`,
);

export const COLOURS =
    terms(`White|সাদা|WH, Black|কালো|BK, Grey|ধূসর|GY, Ivory|আইভরি|IV, Beige|বেইজ|BG,
  Brown|বাদামি|BR, Blue|নীল|BL, Green|সবুজ|GN, Pink|গোলাপি|PK, Golden|সোনালি|GD, Silver|রুপালি|SV,
  Cream|ক্রিম|CR, Maroon|খয়েরি|MR, Yellow|হলুদ|YL, Turquoise|ফিরোজা|TQ, Terracotta|পোড়ামাটি|TC,
  Dark Grey|গাঢ় ধূসর|DG, Light Blue|হালকা নীল|LB`);

export const FINISHES =
    terms(`Glossy|গ্লসি|GL, Matt|ম্যাট|MT, Polished|পলিশড|PL, Rustic|রাস্টিক|RS,
  Satin|সাটিন|ST, Sugar|সুগার|SG, Carving|কার্ভিং|CV, Lappato|লাপাতো|LP`);

export const WALL_TILES = terms(
    "Wall Tile|ওয়াল টাইলস|WT, Wall Tile|দেয়ালের টাইলস|WT, Decor Tile|ডেকোর টাইলস|DT",
);

export const FLOOR_TILES =
    terms(`Floor Tile|ফ্লোর টাইলস|FT, Floor Tile|মেঝের টাইলস|FT,
  Porcelain Tile|পোরসেলিন টাইলস|PT, Stair Tile|সিঁড়ির টাইলস|SR`);

export const SANITARY =
    terms(`One Piece Commode|ওয়ান পিস কমোড|WC, Two Piece Commode|টু পিস কমোড|CM,
  Pedestal Basin|পেডেস্টাল বেসিন|PB, Counter Basin|কাউন্টার বেসিন|CB, Wash Basin|ওয়াশ বেসিন|WB,
  Oriental Pan|ওরিয়েন্টাল প্যান|OP, Urinal|ইউরিনাল|UR, Cistern|সিস্টার্ন|CS,
  Corner Rack|কর্নার র\u200d্যাক|RK, Soap Case|সাবানদানি|SC`);

export const TABLEWARE = [
    ...terms(
        "Dinner Set|ডিনার সেট|DS, Tea Set|চায়ের সেট|TS, Cup & Saucer|কাপ-পিরিচ|CP",
    ).map(type => ({
        ...type,
        amounts: [6, 12, 18, 32, 52],
        measure: ["pcs", "পিস"],
        unit: "set",
    })),
    ...terms(
        "Dinner Plate|ডিনার প্লেট|DP, Soup Bowl|স্যুপের বাটি|SB, Large Platter|বড় থালা|LG",
    ).map(type => ({
        ...type,
        amounts: [6, 7.5, 9, 10.5, 12],
        measure: ["inch", "ইঞ্চি"],
        unit: "pcs",
    })),
    ...terms("Coffee Mug|কফি মগ|MG, Teapot|টি-পট|TP, Milk Jug|দুধের জগ|JG").map(
        type => ({
            ...type,
            amounts: [250, 350, 500, 900],
            measure: ["ml", "মিলি"],
            unit: "pcs",
        }),
    ),
];

// [width cm, length cm, width inches, length inches]
export const WALL_SIZES = [
    [20, 30, 8, 12],
    [25, 40, 10, 16],
    [30, 45, 12, 18],
    [30, 60, 12, 24],
    [30, 90, 12, 36],
];

export const FLOOR_SIZES = [
    [30, 30, 12, 12],
    [40, 40, 16, 16],
    [30, 60, 12, 24],
    [60, 60, 24, 24],
    [80, 80, 32, 32],
    [60, 120, 24, 48],
    [20, 120, 8, 48],
];
