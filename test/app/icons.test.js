import glyphs from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import { distinctTexts, stringsIn } from "./support/source.js";

const isIconName = ({ names: [nearest, outer] }) =>
    /icon(\.name)?$/i.test(nearest) || /ICONS$/.test(outer);

test("every icon that the app names is in the icon font", () => {
    const names = distinctTexts(stringsIn("src").filter(isIconName));
    // One each from a prop, a condition, a default, a table and an argument.
    expect(names).toEqual(
        expect.arrayContaining([
            "magnify",
            "eye-outline",
            "chevron-down",
            "camera-outline",
            "minus",
        ]),
    );
    expect(names.filter(name => !(name in glyphs))).toEqual([]);
});
