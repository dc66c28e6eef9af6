// Loaded into firebase-tools. Its standard input is a pipe from the command that started it, which closes however that
// command ends, even by `kill -9`. The emulators then stop too.
import childProcess from 'node:child_process'
import { appendFileSync, rmSync } from 'node:fs'

const workspace = process.cwd()
const children = new Set()
const { spawn } = childProcess

// firebase-tools detaches the Firestore emulator, so nothing else knows of it.
childProcess.spawn = (...args) => {
  const child = spawn(...args)
  children.add(child.once('exit', () => children.delete(child)))
  if (child.pid) appendFileSync('pids', `${child.pid}\n`)
  return child
}

process.on('exit', () => children.forEach((child) => child.kill('SIGKILL')))

process.stdin.resume().once('close', () => {
  process.on('exit', () => rmSync(workspace, { recursive: true, force: true, maxRetries: 3 }))
  process.exit()
})
process.stdin.unref()
