import { stemmer } from 'stemmer'
import { isHan, tokenize } from './tokens'

const FILLER = new Set(
  [
    'a an the i me my we our you your it its is are am was be do does did can could would will should to of in on at',
    'for with and or how what whats when where which why who there this that please hi hello have has get any about one',
    '的 了 吗 呢 啊 呀 吧 么 嘛 我 你 您 们 请 问 是 有 在 这 那 个 怎 咋 什 啥 能 可 以 要 想 亲 哪 如 何',
  ].flatMap((words) => words.split(' ')),
)

/** What a text is about: word stems, and Chinese characters singly and in pairs. */
export function keyTerms(text: string): Set<string> {
  const tokens = tokenize(text)
  const terms = new Set<string>()
  tokens.forEach((token, index) => {
    if (FILLER.has(token) || token === '0') return
    const next = tokens[index + 1]
    if (!isHan(token)) return void terms.add(stemmer(token))
    terms.add(token)
    if (next && isHan(next) && !FILLER.has(next)) terms.add(token + next)
  })
  return terms
}
