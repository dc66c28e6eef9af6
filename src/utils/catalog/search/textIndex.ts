import MiniSearch, { type Query as IndexQuery } from 'minisearch'
import type { SearchText } from './entries'
import { PinyinReader } from './pinyin'
import { readQuery, type Query } from './query'
import { rankerFor } from './ranking'
import { readProduct, type Reading } from './terms'
import { withVariety } from './variety'
import { Vocabulary } from './vocabulary'

export const MAX_HITS = 300
/** How many of MiniSearch's best are ranked properly. */
const MAX_CANDIDATES = 1500
/** A hit is dropped when it matches less than this share of what the best one does. */
const LEAST_RELATIVE_COVERAGE = 0.6
const LEAST_COVERAGE = 0.3

interface Indexed<Item> {
  key: number
  id: string
  item: Item
  reading: Reading
}

/** MiniSearch finds the products that hold a query's terms, and `rankerFor` puts them in order. */
export class TextIndex<Item extends SearchText> {
  private readonly lexicon = { vocabulary: new Vocabulary(), pinyin: new PinyinReader() }
  private readonly byId = new Map<string, Indexed<Item>>()
  private readonly byKey: (Indexed<Item> | undefined)[] = []
  private readonly index = new MiniSearch<Indexed<Item>>({
    idField: 'key',
    fields: ['terms'],
    extractField: ({ key, reading }, field) => (field === 'key' ? key : [...new Set(reading.terms)].join(' ')),
    tokenize: (terms) => terms.split(' '),
    processTerm: (term) => term,
    searchOptions: { bm25: { k: 1.2, b: 0.1, d: 0.5 } },
  })

  get(id: string): Item | undefined {
    return this.byId.get(id)?.item
  }

  set(id: string, item: Item): void {
    const key = this.byId.get(id)?.key ?? this.byKey.length
    this.delete(id)
    const { terms, roles } = readProduct(item)
    const indexed = { key, id, item, reading: { terms: this.lexicon.vocabulary.add(terms), roles: roles.slice() } }
    this.lexicon.pinyin.learn(terms)
    this.index.add(indexed)
    this.byId.set(id, indexed)
    this.byKey[key] = indexed
  }

  delete(id: string): void {
    const indexed = this.byId.get(id)
    if (!indexed) return
    this.index.remove(indexed)
    this.lexicon.vocabulary.remove(indexed.reading.terms)
    this.byId.delete(id)
    this.byKey[indexed.key] = undefined
  }

  /** Product ids, best first. */
  search(text: string, accept: (item: Item) => boolean = () => true): string[] {
    const query = readQuery(text, this.lexicon)
    const rank = rankerFor(query, this.lexicon.vocabulary, this.byId.size)
    const hits = this.candidatesFor(query, accept).map((indexed) => ({ ...indexed, ...rank(indexed.reading) }))
    const least = Math.max(LEAST_COVERAGE, ...hits.map(({ coverage }) => coverage * LEAST_RELATIVE_COVERAGE))
    const best = hits
      .filter(({ coverage }) => coverage >= least)
      .sort((one, other) => other.score - one.score || one.key - other.key)
    return withVariety(best.slice(0, MAX_HITS)).map(({ id }) => id)
  }

  private candidatesFor({ senses }: Query, accept: (item: Item) => boolean): Indexed<Item>[] {
    const queries = senses.map(({ terms }): IndexQuery => ({ combineWith: 'AND', queries: terms }))
    return this.index
      .search({ combineWith: 'OR', queries }, { boostDocument: (key: number) => Number(accept(this.byKey[key]!.item)) })
      .slice(0, MAX_CANDIDATES)
      .map(({ id }) => this.byKey[id as number]!)
  }
}
