import AxeBuilder from '@axe-core/playwright'
import { kitText } from '@/utils/locales/kit'
import { foreignWords } from '../../support/wording'

/** Dark mode changes nothing but colours, so only contrast is measured again. */
export async function axeFaults(page, { scheme }) {
  // The builder would send axe's half megabyte to the page again for every run.
  const loaded = await page.evaluate(() => 'axe' in window)
  const axe = new AxeBuilder({ page, axeSource: loaded ? ';' : undefined })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], preload: false })
    .exclude('.ion-page-hidden')
  const { violations } = await (scheme === 'dark' ? axe.withRules('color-contrast') : axe).analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `axe ${id}: ${nodes[0].html.slice(0, 160)}`)
}

/** `ion-content` hides what overflows, so the page's own scroll width would tell nothing: each box is measured. */
export const layoutFaults = (page) =>
  page.evaluate(() => {
    const faults = []
    const screen = { left: 0, right: innerWidth }
    const name = (element) => `<${element.localName} class="${element.classList}">${element.textContent.slice(0, 40)}`

    function measure(element, outerEdges) {
      const style = getComputedStyle(element)
      const edges = style.position === 'fixed' ? screen : outerEdges
      if (style.display === 'none' || style.visibility === 'hidden' || style.clipPath !== 'none') return
      const { left, right, width } = element.getBoundingClientRect()
      if (width > 0 && (left < edges.left - 1 || right > edges.right + 1)) {
        return faults.push(`cut off: ${name(element)}`)
      }
      // A row of filter chips scrolls by design, and an ellipsis shows that there is more.
      if (element.matches('.one-line, svg, input, select') || style.textOverflow === 'ellipsis') return
      const hasText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.data.trim())
      if (hasText && element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1) {
        faults.push(`spills out of its box: ${name(element)}`)
      }
      const clips = style.overflowX !== 'visible' || element.localName === 'ion-content'
      for (const child of element.children) measure(child, clips ? { left, right } : edges)
    }

    measure(document.body, screen)
    const main = [...document.querySelectorAll('main, [role=main]')].find((one) => one.checkVisibility())
    if (main.clientHeight < innerHeight / 4) faults.push(`the bars leave ${main.clientHeight} px for the content`)
    return faults
  })

/** Users type these in lower case, which is otherwise the mark of the product's own codes. */
const LOWER_CASE_FIELDS = ['unit', 'unitEn', 'code']

/** Every text that an enterprise has stored, longest first, but for codes and the product's own wording. */
export function usersWords(documents) {
  const texts = ([field, value]) => {
    if (typeof value === 'string') return /[^a-z_]/.test(value) || LOWER_CASE_FIELDS.includes(field) ? [value] : []
    if (value === null || typeof value !== 'object' || 'zh' in value) return []
    return Object.entries(value).flatMap(texts)
  }
  return [...new Set(texts(['', documents]))].filter(Boolean).sort((a, b) => b.length - a.length)
}

const ADDRESS = /http:\S+/g
const LEFT_OVER = /\b[a-zA-Z]+\d+:\w+|\{\w+\}|\b(?:undefined|null|NaN|Invalid Date)\b|\[object |\b[a-z]+_[a-z_]+\b/g

export async function wordingFaults(page, { locale }, storedWords) {
  const shown = await page.evaluate(() => {
    const named = [...document.querySelectorAll('[aria-label], [placeholder], [alt], select')]
    const names = named
      .filter((one) => one.checkVisibility())
      .map((one) => [one.ariaLabel, one.placeholder, one.alt].join('\n'))
    return [document.title, document.body.innerText, ...names].join('\n')
  })
  const own = storedWords.reduce((text, words) => text.replaceAll(words, '·'), shown.replace(ADDRESS, ''))
  return [
    ...(shown.includes(kitText.messages.errorTitle[locale]) ? ['shows its error state'] : []),
    ...new Set([...(own.match(LEFT_OVER) ?? []), ...foreignWords(own, locale)].map((word) => `untranslated: ${word}`)),
  ]
}
