/** Anything but printable ASCII, curly quotes and dashes, or a mark below. */
const NEEDS_WORK = /[^ -)+-Z\\a-z—‘’“”]/

const INVISIBLE =
  /\u00ad\s*|[\0-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\u034f\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff\ufffc\ue000-\uf8ff↩]/g

const ODD_SPACE = /[\t-\r\x85\xa0\u2000-\u200a\u2028\u2029\u202f\u205f\u3000]/g
/** Ligatures, full-width ASCII, Roman numeral signs, long s. */
const COMPATIBLE = /[\ufb00-\ufb06\uff01-\uff5e\u2160-\u217fſ]+/g
const ODD_APOSTROPHE = /[ʼʹ]|([A-Za-z])[`´′‘‛](?=(?:s|t|d|m|re|ve|ll)\b)/g
const ODD_HYPHEN = /[\u2010\u2011]/g
const NOTE_MARK =
  / ?[[{](?:\d{1,4}|[*†‡]+|(?:Pg|Page|p\.) ?[\divxlc]+)[\]}]|\[[A-Z]\](?![a-z])|[¹²³⁰⁴-⁹†‡]+/g
const EMPHASIS = /[_*]+/g

/** Turns a paragraph's raw text into the one line that `ChapterText` asks for. */
export function tidy(raw: string): string {
  // Most paragraphs need nothing more, and Hermes pays dearly for each pass.
  let text = raw.includes('\n') ? raw.split('\n').join(' ') : raw
  if (NEEDS_WORK.test(text)) {
    text = text
      .replace(INVISIBLE, '')
      .replace(ODD_SPACE, ' ')
      .replace(COMPATIBLE, (run) => run.normalize('NFKC'))
      .replace(ODD_APOSTROPHE, '$1’')
      .replace(ODD_HYPHEN, '-')
      .replace(NOTE_MARK, '')
      .replace(EMPHASIS, '')
      .normalize('NFC')
  }
  if (text.includes('  ')) text = text.split(' ').filter(Boolean).join(' ')
  return text.trim()
}
