import { remembered } from '@/services/formats/remembered'
import { withoutMarks, WRITTEN_MARKS } from '@/services/formats/text/marks'

/** Anything but ordinary ASCII, curly quotes and dashes, with the spaces after it. */
const UNUSUAL_RUN = /[^ -)+-Z\]a-z—’“”][^!-)+-Z\]a-z—’“”]{0,30}/g

const INVISIBLE =
  /\u00ad\s*|[\0-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\u034f\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff\ufffc\ue000-\uf8ff↩]/g
const ODD_SPACE = /[\t-\r\x85\xa0\u2000-\u200a\u2028\u2029\u202f\u205f\u3000]/g
/** Ligatures, full-width ASCII, Roman numeral signs, long s. */
const COMPATIBLE = /[\ufb00-\ufb06\uff01-\uff5e\u2160-\u217fſ]+/g
const ODD_APOSTROPHE = /[ʼʹ]/g
const ODD_HYPHEN = /[\u2010\u2011]/g
/** Shift_JIS has this bar in place of the em dash. */
const ODD_DASH = /\u2015/g
const EMPHASIS_OR_NOTE_SIGN = /[_*¹²³⁰⁴-⁹†‡]/g

const SIGN_BETWEEN_WORDS = /^[a-z.,;:!?][A-Za-z]/
/** One star between letters is a note's. Emphasis has a second in the same word. */
const LONE_STAR = /(^| )([A-Za-z]+)\*(?=[a-z]+(?![^ ]*\*))/g
const MISTYPED_CONTRACTION = /^[A-Za-z][`´′‘‛](?:s|t|d|m|re|ve|ll)\b/

const plainForm = remembered((run) => ({
  text: run
    .replace(INVISIBLE, '')
    .replace(ODD_SPACE, ' ')
    .replace(COMPATIBLE, (signs) => signs.normalize('NFKC'))
    .replace(ODD_APOSTROPHE, '’')
    .replace(ODD_HYPHEN, '-')
    .replace(ODD_DASH, '—')
    .replace(EMPHASIS_OR_NOTE_SIGN, ''),
  mayBeApostrophe: /^[`´′‘‛]$/.test(run),
  mayBeMark: /[[{*※]/.test(run),
  isNoteSign: /^[¹²³⁰⁴-⁹†‡]+$/.test(run),
  hasLooseAccent: /[\u0300-\u036f\u3099\u309a]/.test(run),
}))

/**
 * Turns a paragraph's raw text into the one line that `ChapterText` asks for.
 * Hermes pays dearly for each pass of a regex, so most paragraphs get only one.
 */
export function tidy(raw: string): string {
  const joined = raw.includes('\n')
    ? raw
        .split('\n')
        .map((part) => part.trim())
        .join(' ')
    : raw
  const line = joined.includes('*')
    ? joined.replace(LONE_STAR, `$1$2${WRITTEN_MARKS.note}`)
    : joined
  let mayHaveMark = line.includes('<') || line.includes('(p')
  let hasLooseAccent = false
  let text = line.replace(UNUSUAL_RUN, (run, at: number) => {
    const plain = plainForm(run)
    mayHaveMark ||= plain.mayBeMark
    hasLooseAccent ||= plain.hasLooseAccent
    if (
      plain.isNoteSign &&
      SIGN_BETWEEN_WORDS.test(
        line.charAt(at - 1) + line.charAt(at + run.length),
      )
    )
      return ' '
    return plain.mayBeApostrophe &&
      MISTYPED_CONTRACTION.test(line.substring(at - 1, at + 4))
      ? '’'
      : plain.text
  })
  if (mayHaveMark) text = withoutMarks(text)
  if (hasLooseAccent) text = text.normalize('NFC')
  while (text.includes('  ')) text = text.split('  ').join(' ')
  return text.trim()
}

/** Keeps the number that opens "[3] The Mill", which is no note mark. */
export const tidyHeading = (raw: string) =>
  /^\s*\[\d{1,3}\]/.test(raw) ? `[${tidy(raw.trim().slice(1))}` : tidy(raw)
