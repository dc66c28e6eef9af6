import { randomInt } from 'node:crypto'
import { createServer } from 'node:net'
import getPort from 'get-port'

export const HOST = '127.0.0.1'

/** Picks below the range of outgoing connections, one of which could take the port before its server starts. */
export function freePort(): Promise<number> {
  return getPort({ host: HOST, port: Array.from({ length: 20 }, () => randomInt(12_000, 32_000)) })
}

export function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const probe = createServer().once('error', () => resolve(false))
    probe.listen(port, HOST, () => probe.close(() => resolve(true)))
  })
}
