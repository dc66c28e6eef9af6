import { existsSync, realpathSync } from 'node:fs'
import { delimiter, join } from 'node:path'

/** Where a program on PATH is, or undefined. */
export function findOnPath(name: string): string | undefined {
  const suffixes = process.platform === 'win32' ? ['.exe', '.cmd'] : ['']
  const folders = (process.env.PATH ?? '').split(delimiter)
  return folders.flatMap((folder) => suffixes.map((suffix) => join(folder, name + suffix))).find(existsSync)
}

/** The folder that a program on PATH is installed in: the one above its real `bin`. */
export function homeOf(name: string): string | undefined {
  const program = findOnPath(name)
  return program && join(realpathSync(program), '..', '..')
}
