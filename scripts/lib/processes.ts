import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { atExit } from './exit.ts'
import { projectPath } from './paths.ts'

/** The script behind a package's command, to be run with this Node.js on any system. */
export function packageBin(packageName: string, command = packageName): string {
  const folder = projectPath('node_modules', packageName)
  const { bin } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'))
  return join(folder, typeof bin === 'string' ? bin : bin[command])
}

interface RunOptions {
  env?: NodeJS.ProcessEnv
  cwd?: string
  /** Collects the output instead of showing it. */
  quiet?: boolean
}

/** Runs Node.js with `args` until it ends, or until this command does. */
export async function runNode(args: string[], options: RunOptions = {}): Promise<{ ok: boolean; output: string }> {
  const child = spawn(process.execPath, args, {
    cwd: options.cwd ?? projectPath(),
    env: { ...process.env, ...options.env },
    stdio: options.quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream?.setEncoding('utf8').on('data', (text) => (output += text))
  const closed = once(child, 'close')
  const stop = atExit(async () => {
    child.kill('SIGINT')
    await closed
  })
  const [code] = await closed
  await stop()
  return { ok: code === 0, output }
}

/** Null when the process has ended. */
export function commandLineOf(pid: number): string | null {
  if (process.platform === 'linux') return readProc(pid, 'cmdline')?.replaceAll('\0', ' ') || null
  const query =
    process.platform === 'win32'
      ? spawnSync('powershell', ['-Command', `(Get-CimInstance Win32_Process -Filter ProcessId=${pid}).CommandLine`])
      : spawnSync('ps', ['-ww', '-o', 'args=', '-p', String(pid)])
  return query.stdout?.toString().trim() || null
}

export function parentOf(pid: number): number | null {
  const parent =
    process.platform === 'linux'
      ? readProc(pid, 'status')?.match(/^PPid:\s*(\d+)/m)?.[1]
      : spawnSync('ps', ['-o', 'ppid=', '-p', String(pid)]).stdout?.toString()
  return Number(parent) || null
}

/** Kills a process only if its command line still holds `mark`, since ids are reused. */
export function killIfMarked(pid: number, mark: string): void {
  if (commandLineOf(pid)?.includes(mark)) process.kill(pid, 'SIGKILL')
}

function readProc(pid: number, file: string): string | null {
  try {
    return readFileSync(`/proc/${pid}/${file}`, 'utf8')
  } catch {
    return null
  }
}
