import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { SIZE } from '@stammweg/frontend/constants/metrics';

const CONTROL_ROLES = 'button link tab checkbox radio switch combobox menuitem option slider'.split(' ');
const CONTROL_SELECTOR = [
  'button, a[href], input, textarea, select, [tabindex="0"]',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
].join();

/** Runs in the page. */
function findLayoutProblems({
  controlSelector,
  minimumSize,
}: {
  controlSelector: string;
  minimumSize: number;
}) {
  const TOLERANCE = 1;
  const describeElement = (element: Element) =>
    `"${(element.ariaLabel || element.textContent || element.outerHTML).slice(0, 80)}"`;
  const isExposed = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden="true"], [inert]');

  /** A horizontal scroller and a map are wider than the window on purpose. */
  function isPannable(element: Element | null): boolean {
    if (!element) return false;
    const scrollsSideways = /auto|scroll/.test(getComputedStyle(element).overflowX);
    return scrollsSideways || element.matches('.map-canvas') || isPannable(element.parentElement);
  }

  function hasHorizontalOverflow(element: Element, container: Element | null) {
    const inner = element.getBoundingClientRect();
    const outer = container?.getBoundingClientRect();
    if (!inner.width || !outer?.width) return false;
    return inner.left < outer.left - TOLERANCE || inner.right > outer.right + TOLERANCE;
  }

  const controls = [...document.querySelectorAll(controlSelector)].filter(isExposed);
  const texts = [...document.querySelectorAll('[dir="auto"]')].filter(isExposed);
  const overflowing = [
    ...[...controls, ...texts].filter((element) => hasHorizontalOverflow(element, document.documentElement)),
    ...texts.filter((text) => hasHorizontalOverflow(text, text.parentElement)),
  ].filter((element) => !isPannable(element.parentElement));

  const problems = overflowing.map((element) => `Sideways overflow: ${describeElement(element)}`);
  for (const control of controls) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) <= minimumSize - TOLERANCE) {
      problems.push(`Target of ${Math.round(width)}×${Math.round(height)}: ${describeElement(control)}`);
    }
    // An icon is a private-use character, which axe would accept as a label.
    const hasText = /[\p{L}\p{N}]/u.test(control.ariaLabel ?? control.textContent ?? '');
    if (!hasText && !control.hasAttribute('aria-labelledby')) {
      problems.push(`Control without a label: ${control.outerHTML.slice(0, 200)}`);
    }
  }
  return [...new Set(problems)];
}

async function findSeriousAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, and legacy mode saves opening a second page for each analysis.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These concern a browser's tab order. On a phone, `aria-hidden` content cannot take the focus.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) =>
        `axe ${id} (${nodes.length}×): ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`,
    );
}

/** Describes each horizontal overflow, unlabelled control, small target and serious axe violation on the page. */
export async function auditScreen(page: Page) {
  const limits = { controlSelector: CONTROL_SELECTOR, minimumSize: SIZE.touchTarget };
  return [...(await page.evaluate(findLayoutProblems, limits)), ...(await findSeriousAxeViolations(page))];
}
