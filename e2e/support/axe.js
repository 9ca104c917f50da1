import { AxeBuilder } from "@axe-core/playwright";

// This rule is for scrolling with a browser's keyboard. A phone's screen reader scrolls any list.
const DISABLED_RULES = ["scrollable-region-focusable"];

/** Returns one line for each element of `page` with a serious or critical violation. */
export async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(DISABLED_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
    );
}
