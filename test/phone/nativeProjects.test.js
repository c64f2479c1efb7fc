import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { dependencies } from "../../package.json";

const nativeLibraries = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
);

// The same two questions that Gradle and CocoaPods ask.
const listLinked = platform => {
    const ask = command =>
        JSON.parse(
            execFileSync(process.execPath, [
                "node_modules/expo/bin/autolinking",
                ...[command, "--platform", platform, "--json"],
            ]),
        );
    const libraries = Object.values(ask("react-native-config").dependencies)
        .filter(library => library.platforms[platform])
        .map(library => library.name);
    const expoModules = ask("resolve").modules.map(each => each.packageName);
    return [...libraries, ...expoModules];
};

test.each(["android", "ios"])("every native library links on %s", platform => {
    const linked = listLinked(platform);
    expect(nativeLibraries).toContain("expo-image");
    expect(nativeLibraries.filter(name => !linked.includes(name))).toEqual([]);
});

// Android takes the whole folder, but Xcode needs each font named twice.
test.each(readdirSync("assets/fonts").filter(file => file.endsWith(".ttf")))(
    "iOS copies and registers %s",
    font => {
        expect(
            readFileSync("ios/Formash.xcodeproj/project.pbxproj", "utf8"),
        ).toContain(`/* ${font} in Resources */,`);
        expect(readFileSync("ios/Formash/Info.plist", "utf8")).toContain(
            `<string>${font}</string>`,
        );
    },
);
