export const button = (scope, name) => scope.getByRole('button', { name, exact: true })

// Pages that were left stay in the document, hidden, and during a transition two are in view at once.
const PAGE_IN_VIEW = '.frame:not(.ion-page-hidden)'
const SETTLED = `body:not(:has(${PAGE_IN_VIEW} ~ ${PAGE_IN_VIEW}))`

/** Text that is on screen once the page has arrived. */
export const shown = (page, text) => page.locator(SETTLED).getByText(text).filter({ visible: true })
