import { analyse } from 'chardet'

/** What spreadsheets save for our users, in the order to prefer when the bytes could be several of them. */
const ENCODINGS = ['UTF-16LE', 'UTF-16BE', 'UTF-8', 'GB18030']
const WESTERN = 'windows-1252'
/** A stray NUL or two is enough for a weak guess at UTF-16. */
const STRAY_NUL_CONFIDENCE = 50
const SAMPLE_BYTES = 32_768

/** "ü" and the letter after it are also a valid Chinese character, but in Chinese text both bytes are nearly always high. */
function hasLoneAccents(sample: Uint8Array): boolean {
  const isHigh = (at: number): boolean => (sample[at] ?? 0) > 127
  const high = [...sample.keys()].filter(isHigh)
  const lone = high.filter((at) => !isHigh(at - 1) && !isHigh(at + 1) && sample[at + 1]! > 64)
  return lone.length * 3 > high.length
}

export function decodeText(bytes: Uint8Array): string {
  // ASCII says nothing about the encoding, so the sample starts where it ends.
  const start = Math.max(
    0,
    bytes.findIndex((byte) => byte > 127),
  )
  const sample = bytes.subarray(start, start + SAMPLE_BYTES)
  const possible = analyse(sample).filter(({ name, confidence }) =>
    name === 'GB18030' ? !hasLoneAccents(sample) : !name.startsWith('UTF-16') || confidence > STRAY_NUL_CONFIDENCE,
  )
  const encoding = ENCODINGS.find((name) => possible.some((match) => match.name === name)) ?? WESTERN
  // Unless it streams, Node 20 reads Windows-1252 as Latin-1, which has no ’, – or €.
  return new TextDecoder(encoding).decode(bytes, { stream: true })
}
