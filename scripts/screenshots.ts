import { mkdirSync, writeFileSync } from 'node:fs'
import { chromium } from '@playwright/test'
import { seedDemo } from './demo/seedDemo'
import { chromiumOptions, installChromiumIfMissing } from './lib/chromium'
import { withoutTriggers } from './lib/emulators/hub'
import { projectPath } from './lib/paths'
import { runCommand } from './lib/report'
import { startStack } from './lib/stack'
import { mount } from './screenshots/mount'
import { PICTURES, photograph } from './screenshots/scenes'

runCommand(async () => {
  await installChromiumIfMissing()
  const { url } = await startStack({ prepare: ({ ports }) => withoutTriggers(ports.hub, seedDemo) })
  const browser = await chromium.launch(chromiumOptions())
  mkdirSync(projectPath('docs', 'screenshots'), { recursive: true })

  for (const picture of PICTURES) {
    const screens: Buffer[] = []
    for (const scene of picture.scenes) screens.push(await photograph(browser, url, picture, scene))
    writeFileSync(projectPath('docs', 'screenshots', picture.file), await mount(browser, picture, screens))
    console.log(`Wrote docs/screenshots/${picture.file}`)
  }
  await browser.close()
})
