const ZONES = [
    "UTC",
    "Asia/Dhaka",
    "America/Los_Angeles",
    "Pacific/Kiritimati",
];

/** Runs a check with the process's own clock set to each of several zones. */
export const inEveryZone = check => {
    const { TZ } = process.env;
    try {
        for (const zone of ZONES) {
            process.env.TZ = zone;
            check();
        }
    } finally {
        delete process.env.TZ;
        Object.assign(process.env, TZ && { TZ });
    }
};
