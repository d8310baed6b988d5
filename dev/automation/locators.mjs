const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link', 'menuitem'];
const CONTROL_SELECTOR = `:is(button, ${CONTROL_ROLES.map((role) => `[role="${role}"]`).join()})`;
const FIELD_SELECTOR = ':is(input, textarea)';
// The navigators keep inactive screens in the document, marked aria-hidden.
const ON_SCREEN_FILTER = ':not([aria-hidden="true"], [aria-hidden="true"] *):visible';

function escapeRegExp(text) {
  return text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
}

/** Returns the patterns for name, from the strictest: the whole name, its start, any part. */
function listNamePatterns(name) {
  if (name instanceof RegExp) return [name];
  // The app puts no-break spaces in some text.
  const source = escapeRegExp(name).replaceAll(' ', '\\s');
  return [new RegExp(`^${source}$`), new RegExp(`^${source}`), new RegExp(source)];
}

/** Waits for the best matches by label or text, in the top dialog or sheet if one is open. */
async function findByName(page, selector, name) {
  const topLayer = page.locator('body, [data-testid="modal"]').last();
  const candidates = topLayer.locator(selector + ON_SCREEN_FILTER);
  const locators = listNamePatterns(name).map((pattern) =>
    candidates.and(page.getByLabel(pattern)).or(candidates.filter({ hasText: pattern })),
  );

  await locators
    .at(-1)
    .first()
    .waitFor()
    .catch((cause) => {
      throw new Error(`Nothing on screen is named ${name}`, { cause });
    });
  const matchCounts = await Promise.all(locators.map((locator) => locator.count()));
  return locators.find((locator, index) => matchCounts[index] > 0) ?? locators.at(-1);
}

export function findControl(page, name) {
  return findByName(page, CONTROL_SELECTOR, name);
}

export function findField(page, label) {
  return findByName(page, FIELD_SELECTOR, label);
}

export function findText(page, name) {
  const pattern = listNamePatterns(name).at(-1);
  const matches = page.getByText(pattern).or(page.getByLabel(pattern));
  return matches.locator(`:scope${ON_SCREEN_FILTER}`).first();
}

export function findSkeleton(page) {
  return page.locator(`[role="progressbar"][aria-label="Loading"]${ON_SCREEN_FILTER}`).first();
}
