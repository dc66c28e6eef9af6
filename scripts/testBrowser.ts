import { mkdirSync, writeFileSync } from 'node:fs'
import { installChromiumIfMissing } from './lib/chromium.ts'
import { projectPath } from './lib/paths.ts'
import { packageBin, runNode } from './lib/processes.ts'
import { runCommand } from './lib/report.ts'
import { startScratchStack } from './lib/stack.ts'

runCommand(async () => {
  await installChromiumIfMissing()
  const log: string[] = []
  const { url, crashed } = await startScratchStack((line) => log.push(line))
  const playwright = [packageBin('@playwright/test', 'playwright'), 'test', ...process.argv.slice(2)]
  const { ok } = await Promise.race([runNode(playwright, { env: { PROCUREMENT_URL: url } }), crashed])
  if (ok) return
  mkdirSync(projectPath('test-results'), { recursive: true })
  writeFileSync(projectPath('test-results', 'emulators.log'), log.join('\n'))
  throw new Error("Browser tests failed. The server's log is in test-results/emulators.log.")
})
