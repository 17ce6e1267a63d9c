import type { PropsWithChildren } from 'react'

import { Sheet } from '@/components/ui/sheet'

import { WordCard, type WordCardProps } from './word-card'

type Props = PropsWithChildren<WordCardProps & { onClose: () => void }>

export function WordSheet({ onClose, children, ...shown }: Props) {
  return (
    <Sheet label={shown.card.entry.lemma} onClose={onClose}>
      <WordCard {...shown} />
      {children}
    </Sheet>
  )
}
