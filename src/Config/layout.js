export const space = { xs: 4, sm: 8, smd: 12, md: 16, lg: 24, xl: 32 };

export const corner = { field: 8, card: 12, panel: 16, sheet: 24, pill: 999 };

export const TOUCH_SIZE = 48;

export const row = { flexDirection: "row", alignItems: "center" };

export const centred = { alignItems: "center", justifyContent: "center" };

export const cardSurface = colours => ({
    backgroundColor: colours.card,
    borderColor: colours.border,
    borderRadius: corner.card,
    borderWidth: 1,
});

export const lineCard = colours => ({
    ...cardSurface(colours),
    gap: space.xs,
    paddingHorizontal: space.smd,
    paddingVertical: space.sm,
});

export const faintShadow = { boxShadow: "0 1px 2px #0000000F" };
