import { useCallback, useMemo, useState } from 'react'

import { previewCopy } from '@/constants/copy/study'
import { profileActions } from '@/controllers/stores/profile.store'
import { KEY_WORD_ORDERS, type KeyWordOrder } from '@/services/storage/records'
import type { KeyWord } from '@/services/study/coverage'
import { inOrder } from '@/services/study/orders'
import { reported } from '@/utils/toast.helpers'

import { useLoaded } from './use-loaded'
import type { Scope } from './use-scope'

/** The remembered order, among those that this list has. */
export function useOrderChoice({ source, unit, profile }: Scope) {
  const orders = KEY_WORD_ORDERS.filter(
    (order) => source.chapterIndex !== undefined || order !== 'book-count',
  )
  return {
    label: previewCopy.order,
    options: orders.map((value) => ({
      value,
      text: previewCopy.orders(unit)[value],
    })),
    value: orders.find((order) => order === profile.keyWordOrder) ?? 'count',
    onChange: (keyWordOrder: KeyWordOrder) =>
      reported(profileActions.update({ keyWordOrder })),
  }
}

/** The records that an order sorts by. Undefined while a chapter's own are being found. */
function useRecords({ content, source }: Scope, order: KeyWordOrder) {
  const chapterIndex = order === 'appearance' ? source.chapterIndex : undefined
  const inChapter = useLoaded(
    useCallback(async () => {
      if (chapterIndex === undefined) return undefined
      const records = await content.lemmasIn(chapterIndex)
      const byLemma = new Map(records.map((record) => [record.lemma, record]))
      return (lemma: string) => byLemma.get(lemma)
    }, [content, chapterIndex]),
  )
  return chapterIndex === undefined ? content.findLemma : inChapter
}

/** Any of a scope's lists of key words, as its rows. Undefined until they are in order. */
export function useKeyWordList(
  scope: Scope,
  keyWords: KeyWord[],
  order: KeyWordOrder,
) {
  const { levelRank, names } = scope.reader
  // A word sorted as known stays listed, so that no row moves under the thumb.
  const [listed, setListed] = useState({ levelRank, keyWords })
  if (listed.levelRank !== levelRank) setListed({ levelRank, keyWords })

  const recordOf = useRecords(scope, order)
  return useMemo(
    () =>
      recordOf &&
      inOrder(listed.keyWords, order, recordOf).filter(
        ({ lemma }) => !names.includes(lemma),
      ),
    [listed, order, recordOf, names],
  )
}
