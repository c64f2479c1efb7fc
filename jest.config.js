module.exports = {
    preset: "jest-expo",
    testMatch: ["<rootDir>/test/{app,phone}/**/*.test.{js,jsx}"],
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
