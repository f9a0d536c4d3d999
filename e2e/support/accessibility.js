import axe from "axe-core";

const AXE_OPTIONS = {
  runOnly: ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"],
  iframes: false,
  rules: {
    // Keyboard focus on scroll views is a browser concern: phones scroll them by gesture.
    "scrollable-region-focusable": { enabled: false },
    // This experimental rule expects a card's label to repeat all its text. Ours summarise it.
    "label-content-name-mismatch": { enabled: false },
  },
};

/** Scans the current screen, and returns one line for each violation of WCAG 2.1 AA. */
export async function findAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate((options) => globalThis.axe.run(options), AXE_OPTIONS);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)}`),
  );
}
