const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A layer may import only from its own row and the rows below it.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["store"],
  ["sync"],
  ["db", "api", "services"],
  ["domain"],
];

const getLayerPaths = (names) => names.map((name) => `./src/${name}`);

const layerZones = LAYERS.slice(1).map((names, index) => ({
  target: getLayerPaths(names),
  from: getLayerPaths(LAYERS.slice(0, index + 1).flat()),
}));

const productionZone = {
  target: ["./src", "./App.js", "./index.js"],
  from: ["./dev", "./e2e", "./benchmarks"],
};

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "server", "src/api/schema.d.ts"]),
  expoConfig,
  {
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // These rules parse every dependency, which takes most of the run time.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/named": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
    settings: { "import/ignore": ["node_modules"] },
  },
  {
    files: ["src/**", "App.js", "index.js"],
    ignores: ["**/__tests__/**"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, productionZone] },
      ],
      "no-restricted-imports": [
        "error",
        ...["date-fns", "chrono-node", "@expo/vector-icons"].map((name) => ({
          name,
          message:
            "Import by subpath; the root module loads the whole package.",
        })),
      ],
      "no-restricted-properties": [
        "error",
        ...[
          { property: "toSorted" },
          { object: "Intl", property: "ListFormat" },
          { object: "Intl", property: "Locale" },
          { object: "Intl", property: "PluralRules" },
          { object: "Intl", property: "RelativeTimeFormat" },
          { object: "Intl", property: "Segmenter" },
          { property: "formatRange" },
        ].map((entry) => ({
          ...entry,
          message: "Hermes does not implement it.",
        })),
      ],
    },
  },
  {
    files: ["**/__tests__/**", "dev/testing/**", "jest.setup.js"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ["**/*.mjs", "**/*.config.js", "e2e/**", "benchmarks/**"],
    languageOptions: { globals: globals.node },
  },
]);
