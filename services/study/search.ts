import type { Dictionary } from '@/services/dictionary/dictionary'

const toHiragana = (text: string) =>
  text.replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - 0x60),
  )
const toKatakana = (text: string) =>
  text.replace(/[ぁ-ゖ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) + 0x60),
  )

/** Matches English against the lemma or its forms, and Japanese against the gloss. */
export function searchWords<Item extends { lemma: string }>(
  items: Item[],
  typed: string,
  dictionary: Dictionary,
): Item[] {
  // A Japanese keyboard types full-width letters.
  const query = typed.normalize('NFKC').trim().toLowerCase().replace(/’/g, "'")
  if (query === '') return items

  if (/[^ -~]/.test(query)) {
    const [hiragana, katakana] = [toHiragana(query), toKatakana(query)]
    return items.filter(({ lemma }) => {
      const gloss = dictionary.find(lemma)?.gloss ?? ''
      return (
        gloss.includes(query) ||
        gloss.includes(hiragana) ||
        gloss.includes(katakana)
      )
    })
  }

  const exact = dictionary.readingsOf(query)?.map(({ lemma }) => lemma) ?? [
    dictionary.lemmaOf(query),
  ]
  const byCloseness: Item[][] = [[], [], []]
  items.forEach((item) => {
    const at = item.lemma.indexOf(query)
    if (exact.includes(item.lemma)) byCloseness[0].push(item)
    else if (at >= 0) byCloseness[at === 0 ? 1 : 2].push(item)
  })
  return byCloseness.flat()
}
