import { headwordOf, isUnfamiliarSense } from '@/services/dictionary/entry'
import { formatCount } from '@/utils/format.helpers'

const TITLE = '熟語・意外な意味'
const SENSE = '意外な意味'

const items = (count: number) => `${formatCount(count)}個`

export const expressionsCopy = {
  title: TITLE,
  sense: SENSE,
  items,
  inChapterRow: (count: number) => `熟語など ${items(count)}`,
  inBook: (count: number) => `カバー率とは別に、本全体で${items(count)}`,
  open: (count: number) => `${TITLE}を見る（${items(count)}）`,
  stillThere: (count: number) =>
    `ただし、つまずきやすい${TITLE}が${items(count)}あります。`,
  notCounted: `${TITLE}は、カバー率には数えません。`,
}

/** Out of its row, a sense must not pass for the plain word or for another of its senses. */
export const nameOf = (lemma: string, gloss: string) =>
  headwordOf(lemma) + (isUnfamiliarSense(lemma) ? `（${gloss}）` : '')
