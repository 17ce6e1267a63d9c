/** Past this, a file has lost its paragraph breaks. */
export const MAX_PARAGRAPH_LENGTH = 20_000

/** Cuts an endless paragraph between sentences, or failing that between words. */
export function cutLongParagraph(paragraph: string): string[] {
  const cuts: string[] = []
  let rest = paragraph
  while (rest.length > MAX_PARAGRAPH_LENGTH) {
    const end =
      rest.lastIndexOf('. ', MAX_PARAGRAPH_LENGTH / 4) + 1 ||
      rest.lastIndexOf(' ', MAX_PARAGRAPH_LENGTH) + 1 ||
      MAX_PARAGRAPH_LENGTH
    cuts.push(rest.slice(0, end))
    rest = rest.slice(end)
  }
  return [...cuts, rest]
}
