const config = require("../../playwright.config");

module.exports = {
  ...config,
  testDir: ".",
  testIgnore: [],
  timeout: 240_000,
  projects: [
    { name: "phone", metadata: { insets: { top: 47, bottom: 34 } } },
    {
      name: "small",
      grep: /@main/,
      metadata: { insets: { top: 20 } },
      use: { viewport: { width: 320, height: 568 } },
    },
    {
      name: "tablet",
      grep: /@main/,
      metadata: { insets: { top: 24, bottom: 20 } },
      use: { viewport: { width: 820, height: 1180 } },
    },
  ],
};
