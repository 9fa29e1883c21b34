const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify/flash-list",
  "@reduxjs",
  "immer",
  "react-redux",
  "sonner-native",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    testMatch: ["**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setup.ts"],
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join("|")}))`],
  };
}

module.exports = { projects: ["android", "ios"].map(createProject), testTimeout: 60_000 };
