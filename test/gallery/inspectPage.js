// The gallery's checks. A missing translation is logged as a console error, so it is one of them.
import { AxeBuilder } from '@axe-core/playwright';

const FAILING_IMPACTS = ['serious', 'critical'];

// The browser and the Firestore SDK log these for a refused callable and in offline scenes.
const NETWORK_LOG_PATTERN =
  /status of (400|401|403|429)|ERR_INTERNET_DISCONNECTED|ERR_NAME_NOT_RESOLVED|Could not reach Cloud Firestore/;

export function collectConsoleErrors(page, findings, expectedPattern) {
  function addFinding(text) {
    if (NETWORK_LOG_PATTERN.test(text) || expectedPattern?.test(text)) return;
    findings.push(`console error: ${text.slice(0, 300)}`);
  }
  page.on('pageerror', (error) => addFinding(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') addFinding(message.text());
  });
}

export async function listAxeFindings(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter((violation) => FAILING_IMPACTS.includes(violation.impact))
    .map(({ id, nodes }) => `axe ${id} (${nodes.length}): ${nodes[0].html.slice(0, 240)}`);
}

/** Finds text and controls that cross the window's side, outside any horizontal scroller. */
export function listOverflowFindings(page) {
  return page.evaluate(() => {
    function isInHorizontalScroller(element) {
      if (!element) return false;
      const isScroller = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
      return isScroller || isInHorizontalScroller(element.parentElement);
    }
    function crossesWindowEdge(element) {
      const { left, right } = element.getBoundingClientRect();
      return [0, window.innerWidth].some((edge) => left < edge - 1 && right > edge + 1);
    }
    if (document.documentElement.scrollWidth > window.innerWidth)
      return ['the page scrolls sideways'];
    return [...document.querySelectorAll('[dir=auto], button, input')]
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .filter((element) => crossesWindowEdge(element) && !isInHorizontalScroller(element))
      .map((element) => `sideways overflow: "${element.ariaLabel ?? element.textContent}"`);
  });
}
