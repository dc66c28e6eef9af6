const CLAUSE_END = /[,，.。;；!！?？\n]+|(?=而是|我是[想要让问]|你就|只是|就是想|只想|\b(?:but|i just|just|i only)\b)/i

// "I don't want it any more" is a request; "I don't want a refund" only says what the request is not.
const DISCLAIMER = new RegExp(
  [
    '^我?也?(不是(要|想|来|问|说)|不是.{0,4}(问题|的事)|不是(退|取消|催|改|发票))',
    '(不用|不需要|不想|不要|无需|先不|别|我不)(给我|帮我)?(退|取消|转人工|人工|开?发票|改|换货|删)',
    "\\b(don'?t|do not|no need to|not trying to|not asking( to| about| for)?|not about)( want| need)?( to| an?| the| my)? " +
      '(cancel|refund|return|invoice|agent|human|change|delete)',
  ].join('|'),
  'i',
)

/** Drops the clauses that say what the message is not about, provided that another says what it is about. */
export function withoutDisclaimers(text: string): string {
  const clauses = text.split(CLAUSE_END).map((clause) => clause.trim())
  const kept = clauses.filter((clause) => !DISCLAIMER.test(clause))
  return kept.length < clauses.length && kept.join('').length >= 3 ? kept.join(' ') : text
}
