const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const PHONE_LAYERS = ["app", "components", "hooks", "contexts", "services", "database", "constants"];
const TOOLING = ["dev", "bench", "e2e", "__tests__"];

const forbid = (target, from) => ({ target: `./${target}`, from: from.map((folder) => `./${folder}`) });

// Imports run down the layout only, app and server never meet, and the product knows nothing of its tooling.
const zones = [
  ...PHONE_LAYERS.map((layer, depth) => forbid(layer, [...PHONE_LAYERS.slice(0, depth), "server", ...TOOLING])),
  forbid("index.ts", ["server", ...TOOLING]),
  forbid("server", [...PHONE_LAYERS, ...TOOLING]),
  forbid("records", [...PHONE_LAYERS, "server", ...TOOLING]),
  forbid("engine", [...PHONE_LAYERS, "server", "records", ...TOOLING]),
];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "test-results/", "playwright-report/"] },
  expo,
  {
    settings: { "import/resolver": { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  { files: ["**/*.ts", "**/*.tsx"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
