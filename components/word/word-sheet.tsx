import type { PropsWithChildren } from 'react'

import type { Question } from '@/components/ui/confirm-dialog'
import { Sheet } from '@/components/ui/sheet'
import { headwordOf } from '@/services/dictionary/entry'

import { LookUpPanel, type LookUpPanelProps } from './look-up-panel'
import { WordCard, type WordCardProps } from './word-card'

type Props = PropsWithChildren<
  WordCardProps & {
    panel?: LookUpPanelProps
    question?: Question
    onClose: () => void
  }
>

export function WordSheet(props: Props) {
  const { panel, question, onClose, children, ...shown } = props
  return (
    <Sheet
      label={headwordOf(shown.card.entry.lemma)}
      question={question}
      overlay={panel && <LookUpPanel {...panel} />}
      onClose={onClose}>
      <WordCard {...shown} />
      {children}
    </Sheet>
  )
}
