const SHOWN_DIGITS = 15
const NUMBER = /^(-?)(\d{1,40})(?:\.(\d{0,40}))?(?:e([+-]?\d{1,2}))?$/i

/**
 * A stored number as a spreadsheet shows it: 15 significant digits and no exponent, so "28.359999999999999" is "28.36".
 * It works on the digits, because money may not pass through a float. Other text is returned as it is.
 */
export function plainDecimal(stored: string): string {
  const match = NUMBER.exec(stored)
  if (!match) return stored
  const [, sign = '', whole = '', decimals = '', exponent = '0'] = match

  const digits = BigInt(whole + decimals)
  let places = decimals.length - Number(exponent)
  const noise = Math.max(0, Math.min(places, String(digits).length - SHOWN_DIGITS))
  const unit = 10n ** BigInt(noise)
  const rounded = String((digits + unit / 2n) / unit)
  places -= noise

  if (places <= 0) return sign + rounded + '0'.repeat(-places)
  const padded = rounded.padStart(places + 1, '0')
  return `${sign}${padded.slice(0, -places)}.${padded.slice(-places)}`.replace(/\.?0*$/, '')
}
