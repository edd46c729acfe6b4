import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;
const NARROW_VIEWPORT = { width: 320, height: 640 };
const TARGET_ROLES = ["button", "link", "checkbox", "radio", "switch", "tab"];
const TARGET_SELECTOR = [
  "a[href], button, input, select, textarea",
  ...TARGET_ROLES.map((role) => `[role=${role}]`),
].join();

/** Matches icon glyphs and the screens that a navigator keeps mounted behind the current one. */
const HIDDEN_SELECTOR = "[aria-hidden=true], [inert]";

/** Matches the text that a phone does not scale: drawings and the bottom tab bar. */
const FIXED_TEXT_SELECTOR = `${HIDDEN_SELECTOR}, svg, a[role=tab]`;

/** Waits for fonts and for finite animations, such as a dialog's fade, which affect sizes and contrast. */
async function waitForStableLayout(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const animations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(animations.map(({ finished }) => finished));
  });
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ["violations"] }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

function findSmallTargets(page: Page) {
  return page.locator(TARGET_SELECTOR).evaluateAll(
    (targets, { minSize, hiddenSelector }) =>
      targets
        .filter((target) => target.checkVisibility() && !target.closest(hiddenSelector))
        .map((target) => ({
          name: target.ariaLabel ?? target.textContent,
          width: Math.round(target.getBoundingClientRect().width),
          height: Math.round(target.getBoundingClientRect().height),
        }))
        .filter(({ width, height }) => width < minSize || height < minSize),
    { minSize: MIN_TARGET_SIZE, hiddenSelector: HIDDEN_SELECTOR },
  );
}

/** Returns each text that extends beyond one of its ancestors along an axis that cannot be scrolled. */
function findOverflowingText(page: Page) {
  return page.evaluate((ignoredSelector) => {
    const TOLERANCE = 2;

    function isOverflowing(textNode: Node) {
      const range = document.createRange();
      range.selectNodeContents(textNode);
      const element = textNode.parentElement!;
      // A wrapped line's trailing space hangs outside its box, so only truncated text is measured by its glyphs.
      const isSingleLine = getComputedStyle(element).whiteSpace === "nowrap";
      const { left, right } = (isSingleLine ? range : element).getBoundingClientRect();
      const { top, bottom } = range.getBoundingClientRect();
      let canScrollX = false;
      let canScrollY = false;
      for (let ancestor: Element | null = element; ancestor; ancestor = ancestor.parentElement) {
        const style = getComputedStyle(ancestor);
        if (style.display === "contents") continue;
        const box = ancestor.getBoundingClientRect();
        canScrollX ||= ["auto", "scroll"].includes(style.overflowX);
        canScrollY ||= ["auto", "scroll"].includes(style.overflowY);
        if (!canScrollX && (left < box.left - TOLERANCE || right > box.right + TOLERANCE)) return true;
        if (!canScrollY && (top < box.top - TOLERANCE || bottom > box.bottom + TOLERANCE)) return true;
        if (style.position === "fixed") break;
      }
      return false;
    }

    return [...document.body.querySelectorAll("*")]
      .filter((element) => element.checkVisibility() && !element.closest(ignoredSelector))
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node.nodeType === Node.TEXT_NODE && node.textContent?.trim() && isOverflowing(node))
      .map((node) => node.textContent);
  }, `${HIDDEN_SELECTOR}, select, textarea`);
}

/** Doubles font sizes and line heights, as a phone's text size setting does. Returns a function that undoes it. */
async function doubleTextSize(page: Page) {
  const originalStyles = await page.evaluateHandle((fixedTextSelector) => {
    const entries = [...document.body.querySelectorAll<HTMLElement>("*")]
      .filter((element) => !element.closest(fixedTextSelector))
      .filter((element) => [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, cssText: element.style.cssText };
      });
    for (const { element, fontSize, lineHeight } of entries) {
      element.style.fontSize = `calc(2 * ${fontSize})`;
      if (lineHeight !== "normal") element.style.lineHeight = `calc(2 * ${lineHeight})`;
    }
    return entries;
  }, FIXED_TEXT_SELECTOR);

  return () =>
    originalStyles.evaluate((entries) => {
      for (const { element, cssText } of entries) element.style.cssText = cssText;
    });
}

/** Checks the current screen for serious axe findings in both themes, and for targets under 44 points. */
async function expectAccessible(page: Page) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("html")).toHaveCSS("color-scheme", colorScheme);
    await waitForStableLayout(page);
    expect(await findSeriousViolations(page), `axe findings in the ${colorScheme} theme`).toEqual([]);
  }
  expect(await findSmallTargets(page), `targets under ${MIN_TARGET_SIZE} points`).toEqual([]);
}

/** Checks that no text of the current screen is clipped with text at 200%, or at a width of 320 points. */
async function expectNothingClipped(page: Page) {
  await waitForStableLayout(page);
  const restoreTextSize = await doubleTextSize(page);
  await expect.poll(() => findOverflowingText(page), "text clipped at 200%").toEqual([]);
  await restoreTextSize();

  const originalViewport = page.viewportSize()!;
  await page.setViewportSize(NARROW_VIEWPORT);
  await waitForStableLayout(page);
  await expect.poll(() => findOverflowingText(page), "text clipped at 320 points").toEqual([]);
  await page.setViewportSize(originalViewport);
}

export async function expectUsable(page: Page) {
  await expectAccessible(page);
  await expectNothingClipped(page);
}
