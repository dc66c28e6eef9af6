import { computed, shallowRef, type Ref } from 'vue'
import { cursorOf, pagesOf, withinEnterprise, type Cursor, type QuerySpec } from '@/utils/data/query'
import { useConnection } from '../session/useConnection'
import { useSession } from '../session/useSession'
import { useListeners, type LiveRows } from './useListeners'

export interface PagedQuery<Row> extends LiveRows<Row> {
  hasMore: Readonly<Ref<boolean>>
  loadingMore: Readonly<Ref<boolean>>
  loadMore: () => void
}

/** A query within the reader's enterprise, a page at a time. Every page that has been loaded stays live. */
export function usePagedQuery<Row extends { id: string }>(
  query: () => QuerySpec | null,
  pageSize = 20,
): PagedQuery<Row> {
  const session = useSession()
  const { online } = useConnection()
  const spec = computed(query)
  const subject = computed(() => JSON.stringify(spec.value))
  // A new query starts from its first page again.
  const paging = computed(() => ({ subject: subject.value, boundaries: shallowRef<Cursor[]>([]) }))

  const { snapshots, ...live } = useListeners<Row>(
    () => {
      if (!spec.value) return []
      return pagesOf(withinEnterprise(spec.value, session.enterprise.id), paging.value.boundaries.value, pageSize)
    },
    () => subject.value,
  )

  const waiting = computed(() => online.value && snapshots.value.includes(null))
  const lastPage = computed(() => snapshots.value.at(-1))
  const page = computed<{ subject: string; rows: Row[]; hasMore: boolean }>((previous) => {
    if (waiting.value && previous?.subject === subject.value) return previous
    const hasMore = (lastPage.value?.rows.length ?? 0) > pageSize
    // A row that moves between pages is in both until both listeners have heard of it.
    const rows = [...new Map(live.items.value.map((row) => [row.id, row])).values()]
    return { subject: subject.value, rows: hasMore ? rows.slice(0, -1) : rows, hasMore }
  })

  function loadMore(): void {
    const lastShown = lastPage.value?.rows[pageSize - 1]
    if (waiting.value || !page.value.hasMore || !lastShown) return
    const { boundaries } = paging.value
    boundaries.value = [...boundaries.value, cursorOf(spec.value!, lastShown)]
  }

  return {
    ...live,
    items: computed(() => page.value.rows),
    hasMore: computed(() => page.value.hasMore),
    loadingMore: computed(() => waiting.value && page.value.rows.length > 0),
    loadMore,
  }
}
