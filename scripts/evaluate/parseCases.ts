import * as z from 'zod/mini'

/** The checked input, or an error that names the first bad place and the expected `shape`. */
export function parseCases<Cases>(schema: z.ZodMiniType<Cases>, input: unknown, shape: string): Cases {
  const result = z.safeParse(schema, input)
  if (result.success) return result.data
  throw new Error(
    `The input must look like ${shape}. It does not at: ${z.core.toDotPath(result.error.issues[0]!.path) || 'the top level'}`,
  )
}
