import { atExit, isExiting } from '../exit'

/** Runs `work` now and then again after each pause, until the command ends. A failure is shown, and the next turn comes. */
export function repeat(name: string, pauseMs: number, work: () => Promise<void>): void {
  let timer: NodeJS.Timeout | undefined
  const turn = async (): Promise<void> => {
    await work().catch((error: Error) => isExiting() || console.error(`${name} failed: ${error.message}`))
    if (!isExiting()) timer = setTimeout(turn, pauseMs)
  }
  atExit(() => clearTimeout(timer))
  void turn()
}
