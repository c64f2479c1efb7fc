const shared = {
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: [
        "react-native-gesture-handler/jestSetup",
        "@shopify/flash-list/jestSetup",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/app/setup.js"],
    transformIgnorePatterns: [
        "node_modules/(?!(react-native|@react-native|@react-navigation|@shopify/flash-list|@bam.tech|expo|standard-navigation))",
    ],
};

module.exports = {
    // With a cold cache, the first render also compiles much of React Native.
    testTimeout: 300_000,
    projects: [
        {
            ...shared,
            preset: "jest-expo/android",
            testMatch: ["<rootDir>/test/app/**/*.test.{js,jsx}"],
        },
        {
            ...shared,
            preset: "jest-expo/ios",
            testMatch: [
                "<rootDir>/test/phone/**/*.test.{js,jsx}",
                "<rootDir>/test/app/screens.test.js",
            ],
        },
    ],
};
