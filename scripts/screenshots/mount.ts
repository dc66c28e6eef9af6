import type { Browser } from '@playwright/test'
import type { Picture } from './scenes'

/** Sets the screens side by side on the theme's plate colour, as one PNG. */
export async function mount(browser: Browser, picture: Picture, screens: Buffer[]): Promise<Buffer> {
  const page = await browser.newPage()
  await page.setContent(`<!doctype html>
    <style>
      body { display: flex; gap: 32px; width: max-content; margin: 0; padding: 40px; background: #dfe4da }
      img { width: ${picture.viewport.width}px; border-radius: ${picture.cornerRadius}px; outline: 2px solid #14201b }
    </style>
    ${screens.map((screen) => `<img src="data:image/png;base64,${screen.toString('base64')}">`).join('')}`)
  const png = await page.locator('body').screenshot()
  await page.close()
  return png
}
