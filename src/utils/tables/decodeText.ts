import { analyse } from 'chardet'

/** What spreadsheets save for our users, in the order to prefer when the bytes could be several of them. */
const ENCODINGS = ['UTF-16LE', 'UTF-16BE', 'UTF-8', 'GB18030']
const WESTERN = 'windows-1252'
const SAMPLE_BYTES = 32_768

export function decodeText(bytes: Uint8Array): string {
  // ASCII says nothing about the encoding, so the sample starts where it ends.
  const start = Math.max(
    0,
    bytes.findIndex((byte) => byte > 127),
  )
  const possible = analyse(bytes.subarray(start, start + SAMPLE_BYTES))
  const encoding = ENCODINGS.find((name) => possible.some((match) => match.name === name)) ?? WESTERN
  return new TextDecoder(encoding).decode(bytes)
}
