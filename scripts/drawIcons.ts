// Redraws every icon and splash image from the one mark below: node --import tsx scripts/drawIcons.ts
import { writeFileSync } from 'node:fs'
import { chromium } from '@playwright/test'
import { chromiumOptions } from './lib/chromium'
import { projectPath } from './lib/paths'
import { runCommand } from './lib/report'

const MASTHEAD = '#10392d'
const BRASS = '#d9b35c'
const WHITE = '#ffffff'

// A bag holding three prices, the lowest in brass. Drawn on Android's 108-unit icon grid, inside its safe circle.
const BAG = 'M35 43h38l2.5 34h-43z'
const HANDLE = 'M44 43v-5a10 10 0 0 1 20 0v5h-3.5v-5a6.5 6.5 0 0 0-13 0v5z'
const LOWEST_PRICE = 'M40 61h7v10h-7z'
const OTHER_PRICES = 'M50.5 55h7v16h-7zM61 49h7v22h-7z'
const MARK = [
  [HANDLE, BRASS],
  [BAG, WHITE],
  [OTHER_PRICES, MASTHEAD],
  [LOWEST_PRICE, BRASS],
]

/** `span` is how many units of the grid the picture shows; the fewer, the larger the mark. */
function svg(span: number, cornerRadius = 0): string {
  const from = 54 - span / 2
  const ground = `<rect x="${from}" y="${from}" width="${span}" height="${span}" rx="${cornerRadius}" fill="${MASTHEAD}"/>`
  const paths = MARK.map(([path, colour]) => `<path d="${path}" fill="${colour}"/>`).join('')
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${from} ${from} ${span} ${span}">${ground}${paths}</svg>\n`
}

function androidVector(sizeDp: number, content: string[]): string {
  const size = `android:width="${sizeDp}dp" android:height="${sizeDp}dp" android:viewportWidth="108" android:viewportHeight="108"`
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android" ${size}>\n    ${content.join('\n    ')}\n</vector>\n`
}

const androidPath = (path: string, colour: string): string =>
  `<path android:pathData="${path}" android:fillColor="${colour}" android:fillType="evenOdd" />`
const silhouette = androidPath(HANDLE + BAG + OTHER_PRICES + LOWEST_PRICE, WHITE)
const enlarged = '<group android:pivotX="54" android:pivotY="54" android:scaleX="1.9" android:scaleY="1.9">'

const DRAWABLES = 'android/app/src/main/res/drawable'
const IOS_ASSETS = 'ios/App/App/Assets.xcassets'

const TEXT_FILES = {
  'public/icon.svg': svg(68, 12),
  [`${DRAWABLES}/mark.xml`]: androidVector(
    108,
    MARK.map(([path, colour]) => androidPath(path!, colour!)),
  ),
  [`${DRAWABLES}/mark_monochrome.xml`]: androidVector(108, [silhouette]),
  [`${DRAWABLES}/notification.xml`]: androidVector(24, [enlarged, `    ${silhouette}`, '</group>']),
}

const PICTURES = [
  { file: 'public/icon-192.png', pixels: 192, span: 76 },
  { file: 'public/icon-512.png', pixels: 512, span: 76 },
  { file: 'public/icon-maskable-512.png', pixels: 512, span: 90 },
  { file: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`, pixels: 1024, span: 76 },
  { file: `${IOS_ASSETS}/Splash.imageset/splash.png`, pixels: 2732, span: 460 },
]

runCommand(async () => {
  for (const [file, text] of Object.entries(TEXT_FILES)) writeFileSync(projectPath(file), text)
  const browser = await chromium.launch(chromiumOptions())
  for (const { file, pixels, span } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } })
    await page.setContent(`<body style="margin:0;display:grid">${svg(span)}</body>`)
    await page.screenshot({ path: projectPath(file) })
  }
  await browser.close()
})
