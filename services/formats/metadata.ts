import { tidy } from '@/services/formats/text/tidy'

/** What programs put in the title and author fields on their own. */
const PLACEHOLDER =
  /^(?:untitled.*|title page|[a-z]:\\.*|unknown|\(?anonymous\)?|unspecified|admin(?:istrator)?|(?:microsoft office |windows )?(?:user|ユーザー)|owner|不明|無題.*|microsoft word - .*|.*\.(?:docx?|pdf|dvi|tex|indd|qxd|rtf|txt|odt|html?))?$/i

/** A title or an author from a file's own fields, if a person wrote it. */
export function statedValue(field: unknown): string | undefined {
  const value = typeof field === 'string' ? tidy(field) : ''
  return PLACEHOLDER.test(value) ? undefined : value
}
