import { router } from 'expo-router'

import { previewCopy, readingCopy, summaryCopy } from '@/constants/copy/study'
import { ROUTES } from '@/constants/routes'
import {
  type Session,
  sessionActions,
} from '@/controllers/stores/session.store'
import type { StudyAnswer } from '@/controllers/study'
import { dictionary } from '@/services/dictionary/bundled'
import { isExpression } from '@/services/dictionary/entry'
import { countUnstarted, kindOf } from '@/services/study/lists'
import { pickSession } from '@/services/study/session'

import { readingAction, returnToBook } from './chapter-actions'
import { useKeyExpressions } from './use-key-expressions'
import { type Scope, useScope } from './use-scope'

/** The way to the list that the session was not from, while that has something to start. */
function useOtherList(scope: Scope, { list }: Session) {
  const { source, unit, coverage } = scope
  const lists = {
    words: coverage.keyWords,
    expressions: useKeyExpressions(scope),
  }
  const kind = kindOf(list) === 'words' ? 'expressions' : 'words'
  const waiting = countUnstarted(lists[kind])
  if (waiting === 0) return undefined
  const { title, count } = previewCopy.lists[kind]
  return {
    title,
    detail: summaryCopy.left(unit, count(waiting)),
    onPress: () =>
      router.dismissTo(
        ROUTES.preview(source.bookId, source.chapterIndex, kind),
      ),
  }
}

export function useSessionSummary(session: Session) {
  const scope = useScope()
  const { book, source, unit, coverage, wordsLeftToday } = scope
  const { list, steps, percentBefore } = session
  const answered = (kind: StudyAnswer) =>
    steps.flatMap((step) => (step?.answer === kind ? step.lemma : []))
  const cards = pickSession(list, scope.reader, wordsLeftToday)
  const read = readingAction(scope)
  return {
    summary: {
      kind: kindOf(list),
      added: answered('learn').map((lemma) => ({
        lemma,
        gloss: dictionary.find(lemma)?.gloss ?? '',
      })),
      knew: answered('know').length,
      hadExpressions: session.cards.some(({ lemma }) => isExpression(lemma)),
      unit,
      percentBefore,
      coverage,
    },
    atLimit: wordsLeftToday === 0,
    studyOn:
      wordsLeftToday > 0 && cards.length > 0
        ? () =>
            sessionActions.start({
              source,
              list,
              cards,
              percentBefore: coverage.percent,
            })
        : undefined,
    otherList: useOtherList(scope, session),
    sendOff: readingCopy.invitation(read ? scope.title : book.title),
    read,
    finish: () => returnToBook(book.id),
  }
}
