import { router } from 'expo-router'

import { expressionsCopy } from '@/constants/copy/expressions'
import { readingCopy } from '@/constants/copy/study'
import { ROUTES } from '@/constants/routes'
import {
  type Session,
  sessionActions,
} from '@/controllers/stores/session.store'
import type { StudyAnswer } from '@/controllers/study'
import { dictionary } from '@/services/dictionary/bundled'
import { isExpression } from '@/services/dictionary/entry'
import { countUnstarted } from '@/services/study/lists'
import { pickSession } from '@/services/study/session'

import { readingAction, returnToBook } from './chapter-actions'
import { useKeyExpressions } from './use-key-expressions'
import { useScope } from './use-scope'

export function useSessionSummary(session: Session) {
  const scope = useScope()
  const { book, source, unit, coverage, wordsLeftToday } = scope
  const { list, steps, percentBefore } = session
  const answered = (kind: StudyAnswer) =>
    steps.flatMap((step) => (step?.answer === kind ? step.lemma : []))
  const cards = pickSession(list, scope.reader, wordsLeftToday)
  const waiting = countUnstarted(useKeyExpressions(scope))
  const read = readingAction(scope)
  return {
    summary: {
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
    toExpressions: waiting > 0 && {
      title: expressionsCopy.title,
      detail: expressionsCopy.left(unit, waiting),
      onPress: () =>
        router.dismissTo(
          ROUTES.preview(book.id, source.chapterIndex, 'expressions'),
        ),
    },
    sendOff: readingCopy.invitation(read ? scope.title : book.title),
    read,
    finish: () => returnToBook(book.id),
  }
}
