const { transform, transformIgnorePatterns } = require("jest-expo/jest-preset");

const ES_MODULES = ["uuid", "d3-.*", "internmap"].join("|");

// The phone's own parts. Everything that runs without React Native is tested by Node's runner.
module.exports = {
  preset: "jest-expo",
  testMatch: ["<rootDir>/__tests__/phone/*.test.{ts,tsx}"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  transform: { ...transform, "\\.mjs$": transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace("(?!(", `(?!(${ES_MODULES}|`)),
};
