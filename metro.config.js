const reactNative = require("@react-native/metro-config");
const expo = require("expo/metro-config");

const address = process.env.EXPO_PUBLIC_API_URL ?? "";

const checkAddress = ({ dev }) => {
    const schemes = dev ? ["http://", "https://"] : ["https://"];
    const isAllowed = schemes.some(scheme => address.startsWith(scheme));
    if (!isAllowed || !URL.canParse(address)) {
        throw new Error(
            `Set EXPO_PUBLIC_API_URL to the server's ${schemes.join(" or ")} address. It is "${address}".`,
        );
    }
};

// React Native's commands expect its own defaults under Expo's.
const config = reactNative.mergeConfig(
    reactNative.getDefaultConfig(__dirname),
    expo.getDefaultConfig(__dirname),
);
const { getTransformOptions } = config.transformer;

// Metro calls this before each bundle, and says whether it is a release.
config.transformer.getTransformOptions = (entryFiles, options, ...rest) => {
    checkAddress(options);
    return getTransformOptions(entryFiles, options, ...rest);
};

// Babel writes the address into the code that Metro caches.
config.cacheVersion = address;

module.exports = config;
