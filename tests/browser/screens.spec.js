const { AxeBuilder } = require("@axe-core/playwright");

const { expect, test } = require("./support/fixtures");
const { TOURS } = require("./support/tours");

for (const [title, tour] of Object.entries(TOURS)) {
  test(`axe finds no serious fault, and no target is small: ${title}`, async ({
    app,
  }) => {
    test.slow();
    await tour(app, async (name) => {
      // The theme's own test holds contrast to a higher bar than axe does.
      const { violations } = await new AxeBuilder({ page: app.page })
        .setLegacyMode()
        .exclude("#controls")
        .disableRules("color-contrast")
        .analyze();
      const serious = violations.filter(({ impact }) =>
        ["serious", "critical"].includes(impact),
      );
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          name,
        )
        .toEqual([]);

      const small = await app.page
        .locator(
          "button, input, select, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]",
        )
        .evaluateAll((nodes) =>
          nodes
            .filter(
              (node) =>
                node.offsetParent &&
                !node.closest("[role=switch] [inert]") &&
                Math.min(node.offsetWidth, node.offsetHeight) < 48,
            )
            .map((node) => node.outerHTML),
        );
      expect.soft(small, name).toEqual([]);
    });
  });
}
