import { computed, reactive, type Ref } from 'vue'

export interface Skipping<Row> {
  /** By id. */
  skipped: Record<string, boolean>
  chosen: Readonly<Ref<Row[]>>
}

/** A list in which everything is chosen until it is unticked, rows that arrive later included. */
export function useSkipping<Row extends { id: string }>(rows: () => readonly Row[]): Skipping<Row> {
  const skipped = reactive<Record<string, boolean>>({})
  return { skipped, chosen: computed(() => rows().filter(({ id }) => !skipped[id])) }
}
