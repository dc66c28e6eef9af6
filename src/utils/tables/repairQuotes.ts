/**
 * Shop exports often leave a title's own quotes unescaped, and a strict parser then swallows the rows that follow.
 * This rewrites each field that opens with a quote as well-formed CSV. `width` is the usual number of cells in a row.
 */
export function repairQuotes(text: string, delimiter: string, width: number): string {
  const edge = `[${delimiter}\\n]`
  const closing = `" *(?=${edge}|$)`
  const wellFormed = `([^"]*(?:""[^"]*)*)${closing}`
  const unescapedInside = `((?:(?![${delimiter}] *")[^\\n])*?)${closing}`
  const field = new RegExp(`(?<=^|${edge}) *"(?:${wellFormed}|${unescapedInside}|[^${delimiter}\\n]*)`, 'g')
  const quoted = (value: string): string => `"${value.replaceAll('"', '""')}"`

  const isWholeRow = (at: number): boolean => {
    const end = text.indexOf('\n', at)
    const line = text.slice(text.lastIndexOf('\n', at) + 1, end < 0 ? undefined : end)
    return line.split(delimiter).length === width
  }

  return text.replace(field, (match: string, proper: string | undefined, loose: string | undefined, at: number) => {
    if (loose !== undefined) return quoted(loose)
    // A stray quote may also be closed by an inch mark, rows later.
    const joinsRows =
      proper?.includes('\n') && /\d$/.test(proper) && isWholeRow(at) && isWholeRow(at + match.length - 1)
    if (proper !== undefined && !joinsRows) return `"${proper}"`
    return match.replace(new RegExp(`^[^${delimiter}\\n]*`), quoted)
  })
}
