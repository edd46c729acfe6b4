const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs",
  "immer",
  "react-redux",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    roots: ["<rootDir>/src", "<rootDir>/../test/phone"],
    testMatch: ["**/*.test.ts?(x)"],
    setupFilesAfterEnv: ["<rootDir>/../test/phone/setup.ts"],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The first render of a run transpiles React Native's lazily loaded modules.
  testTimeout: 120_000,
};
