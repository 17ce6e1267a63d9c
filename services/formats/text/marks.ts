const PAGE = '(?:[Pp]g\\.?|PG|[Pp]age|[Pp]\\.) ?[\\divxlc]+'

/** A page or note mark, such as [3], [^3], {12}, {xii}, <12>, [Pg 12], or (p. 12) if it touches a word. */
export const MARK = `[[{](?:\\^?\\d{1,4}[a-z]?|${PAGE}|)[\\]}]|\\{[ivxlc]+\\}|<\\d{1,4}>|\\(${PAGE}\\)(?=[A-Za-z])`

/** How markup's own marks are written in a paragraph's raw text. */
export const WRITTEN_MARKS = { note: '[0]', page: '{0}' }

const ANY_MARK = new RegExp(
  ` ?(?:(${MARK})+|※\\d{1,3}|\\(\\))|\\[[A-Z]\\](?![a-z])`,
  'g',
)

function gapAt(
  mark: string,
  last: string | undefined,
  at: number,
  text: string,
) {
  const before = mark[0] === ' ' ? ' ' : text.charAt(at - 1)
  const after = text.substr(at + mark.length, 2)
  if (/[A-Za-zÀ-ÿ]/.test(before) && /^['’]?[a-zà-ÿ]/.test(after))
    return /^['’]/.test(after) ? '' : (last ?? ' ')
  return /[A-Za-zÀ-ÿ .,;:!?”]/.test(before) &&
    /^['"‘“(]?[A-Za-z\dÀ-ÿ]/.test(after)
    ? ' '
    : ''
}

/** A mark parts the words that it touches. One that may be inside a word is left for `mendCutWords`. */
export const withoutMarks = (text: string) => text.replace(ANY_MARK, gapAt)
