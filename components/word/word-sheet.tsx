import type { PropsWithChildren } from 'react'

import type { Question } from '@/components/ui/confirm-dialog'
import { Sheet } from '@/components/ui/sheet'

import { WordCard, type WordCardProps } from './word-card'

type Props = PropsWithChildren<
  WordCardProps & { question?: Question; onClose: () => void }
>

export function WordSheet({ question, onClose, children, ...shown }: Props) {
  return (
    <Sheet label={shown.card.entry.lemma} question={question} onClose={onClose}>
      <WordCard {...shown} />
      {children}
    </Sheet>
  )
}
