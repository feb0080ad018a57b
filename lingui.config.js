const { formatter } = require("@lingui/format-po");

module.exports = {
  sourceLocale: "en",
  locales: ["en", "de", "es", "fr", "pt"],
  catalogs: [
    {
      path: "<rootDir>/src/language/locales/{locale}",
      include: ["app", "components", "src"],
      exclude: ["**/locales/**"],
    },
  ],
  format: formatter({ lineNumbers: false, printPlaceholdersInComments: false }),
};
