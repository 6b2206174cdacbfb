import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import * as namespaces from '../../../src/app/text/namespaces';

const listMessages = (messages) =>
  typeof messages === 'string' ? [messages] : Object.values(messages).flatMap(listMessages);

const listLanguageMessages = (language) => listMessages(Object.values(namespaces).map((text) => text[language]));

const FRENCH_MESSAGES = new Set(listLanguageMessages('fr'));
const ENGLISH_ONLY_MESSAGES = new Set(listLanguageMessages('en').filter((message) => !FRENCH_MESSAGES.has(message)));

/** Matches a key that i18next did not find, an unfilled placeholder, and a missing value. */
const UNRESOLVED_TEXT_PATTERN = new RegExp(
  `\\b(${Object.keys(namespaces).join('|')})\\.\\w|\\{\\{|\\b(undefined|null|NaN)\\b`,
);

async function listUntranslatedTexts(page) {
  const texts = await page.evaluate(() => [
    ...Array.from(document.querySelectorAll('body :not(:has(*))'), (element) => element.textContent),
    ...Array.from(document.querySelectorAll('[aria-label]'), (element) => element.ariaLabel),
  ]);
  return texts.filter((text) => ENGLISH_ONLY_MESSAGES.has(text) || UNRESOLVED_TEXT_PATTERN.test(text));
}

/** Ignores the map, and the content of a strip that is made to scroll sideways. */
function listOverflowingElements(page) {
  return page.evaluate(() => {
    const isInHorizontalScroller = ({ parentElement }) =>
      parentElement !== null &&
      (getComputedStyle(parentElement).overflowX === 'auto' || isInHorizontalScroller(parentElement));

    return Array.from(document.querySelectorAll(':is([role=main], [role=dialog], nav) :not(.leaflet-container *)'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
      })
      .map((element) => element.textContent || element.outerHTML);
  });
}

/** Lists the controls of hidden tabs and screens that the Tab key would reach. */
function listFocusableHiddenControls(page) {
  return page.evaluate(() =>
    Array.from(document.querySelectorAll<HTMLElement>('[aria-hidden=true] [role=main] *'))
      .filter((element) => element.tabIndex >= 0 && element.checkVisibility({ visibilityProperty: true }))
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}

async function listAxeViolations(page) {
  // Legacy mode runs in the page itself, instead of opening a second page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export async function listScreenDefects(page) {
  return {
    untranslatedTexts: await listUntranslatedTexts(page),
    overflowingElements: await listOverflowingElements(page),
    focusableHiddenControls: await listFocusableHiddenControls(page),
    axeViolations: await listAxeViolations(page),
  };
}

/** Waits until the top screen or sheet contains `expectedText`, then audits it. The app must be in French. */
export async function auditScreen(page, expectedText) {
  await expect(page.getByRole('main').or(page.getByRole('dialog')).last()).toContainText(expectedText);
  expect.soft(await listScreenDefects(page), `The screen that contains ${expectedText}`).toEqual({
    untranslatedTexts: [],
    overflowingElements: [],
    focusableHiddenControls: [],
    axeViolations: [],
  });
}
