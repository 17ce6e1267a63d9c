import { readingCopy } from '@/constants/copy/study'
import {
  type Session,
  sessionActions,
} from '@/controllers/stores/session.store'
import type { StudyAnswer } from '@/controllers/study'
import { dictionary } from '@/services/dictionary/bundled'
import { pickSession } from '@/services/study/session'

import { readingAction, returnToBook } from './chapter-actions'
import { useScope } from './use-scope'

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
      added: answered('learn').map((lemma) => ({
        lemma,
        gloss: dictionary.find(lemma)?.gloss ?? '',
      })),
      knew: answered('know').length,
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
    sendOff: readingCopy.invitation(read ? scope.title : book.title),
    read,
    finish: () => returnToBook(book.id),
  }
}
