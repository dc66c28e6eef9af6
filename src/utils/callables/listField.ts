import * as z from 'zod/mini'
import type { Reason } from '../locales/refusals'

interface ListReasons {
  /** Without one, the list may be empty. */
  empty?: Reason
  tooLong?: Reason
}

/** The length is checked before the items, so that a huge list is refused without being read. */
export function listField<Item extends z.ZodMiniType>(
  item: Item,
  max: number,
  { empty, tooLong = 'invalid_input' }: ListReasons = {},
): z.ZodMiniType<z.output<Item>[], z.input<Item>[]> {
  const short = z.custom<z.input<Item>[]>((list) => !Array.isArray(list) || list.length <= max, tooLong)
  return z.pipe(
    short,
    z.array(item).check(z.minLength(empty ? 1 : 0, empty)) as z.ZodMiniType<z.output<Item>[], z.input<Item>[]>,
  )
}
