import { findById } from "../../rules/reference.js";
import { DEALERS, ZONES } from "./dealers.js";

const HEAD_OF_SALES = "Mahbub Alam Chowdhury";

const INCHARGES = [
    {
        employeeId: "Z2001",
        name: "Tanvir Ahmed",
        zoneId: "dhaka",
        route: {
            Sunday: "Hatirpool and Banglamotor",
            Monday: "Mirpur",
            Tuesday: "Uttara, Tongi and Gazipur",
            Wednesday: "Narayanganj",
            Thursday: "Keraniganj",
        },
    },
    {
        employeeId: "Z2002",
        name: "Farhana Yasmin",
        zoneId: "chattogram",
        route: {
            Sunday: "Agrabad",
            Monday: "Pahartali",
            Wednesday: "Feni",
            Thursday: "Cumilla",
        },
    },
];

const PROPRIETORS = [
    {
        employeeId: "D1001",
        name: "Mizanur Rahman",
        dealerId: "rahman",
        route: {
            Sunday: "Hatirpool",
            Tuesday: "Uttara",
            Thursday: "Keraniganj",
        },
    },
    {
        employeeId: "D1002",
        name: "Abdul Karim",
        dealerId: "madina",
        route: { Monday: "Mirpur" },
    },
    {
        employeeId: "D1003",
        name: "Shahidul Islam Bhuiyan",
        dealerId: "bhuiyan",
        route: { Tuesday: "Tongi and Gazipur" },
    },
    {
        employeeId: "D1004",
        name: "Prodip Kumar Saha",
        dealerId: "saha",
        route: { Wednesday: "Narayanganj" },
    },
    {
        employeeId: "D1005",
        name: "Nurul Absar",
        dealerId: "amanat",
        route: { Sunday: "Agrabad", Monday: "Pahartali" },
    },
    {
        employeeId: "D1006",
        name: "Nasrin Akter",
        dealerId: "gomti",
        route: { Wednesday: "Feni", Thursday: "Cumilla" },
    },
];

const asIncharge = person => ({
    ...person,
    role: "zi",
    dealerId: null,
    reportingTo: HEAD_OF_SALES,
});

const asDealer = person => {
    const { zoneId } = findById(DEALERS, person.dealerId);
    const incharge = INCHARGES.find(other => other.zoneId === zoneId);
    return { ...person, role: "dealer", zoneId, reportingTo: incharge.name };
};

// Real mobile numbers start with 013 to 019, so these ring nobody.
const USERS = [...PROPRIETORS.map(asDealer), ...INCHARGES.map(asIncharge)].map(
    ({ route, ...person }) => ({
        id: person.employeeId.toLowerCase(),
        ...person,
        zoneName: findById(ZONES, person.zoneId).name,
        phone: `01000-55${person.employeeId.slice(1)}`,
        email: `${person.name.toLowerCase().replace(/ /g, ".")}@example.com`,
        routePlan: Object.entries(route).map(([day, area]) => ({ day, area })),
    }),
);

export const usersWith = logins =>
    USERS.map(user => ({
        ...user,
        ...logins.find(login => login.employeeId === user.employeeId),
    }));

export const describeLogin = ({ employeeId }) => {
    const user = USERS.find(other => other.employeeId === employeeId);
    return user.role === "zi"
        ? `Zonal Incharge, ${user.zoneName}`
        : `Dealer, ${user.zoneName}: ${findById(DEALERS, user.dealerId).name}`;
};
