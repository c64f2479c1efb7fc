import iconsUrl from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";

const BANGLA = {
    unicodeRange: "U+0964-0965, U+0980-09FF, U+200C-200D, U+25CC",
};

const urlByPath = import.meta.glob("../../assets/fonts/*.ttf", {
    eager: true,
    import: "default",
});

const facesOf = ([path, url]) => {
    const [, family] = /([^/]+)\.ttf$/.exec(path);
    const banglaUrl = urlByPath[path.replace("Poppins", "NotoSansBengali")];
    // A phone has a Bangla font for what Poppins lacks. A computer may have none.
    return banglaUrl === url
        ? [[family, url]]
        : [
              [family, url],
              [family, banglaUrl, BANGLA],
          ];
};

/** As on a phone, each font goes by its file's name and is there before any text. */
export const loadFonts = () =>
    Promise.all(
        [
            ["MaterialDesignIcons", iconsUrl],
            ...Object.entries(urlByPath).flatMap(facesOf),
        ].map(([family, url, descriptors]) => {
            const face = new FontFace(family, `url("${url}")`, descriptors);
            document.fonts.add(face);
            return face.load();
        }),
    );
