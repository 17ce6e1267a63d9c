import { memo } from 'react'

import { WaitingForBook } from '@/components/book/rebuild-progress'
import { GradeButtons } from '@/components/review/grade-buttons'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { ScrollBody } from '@/components/ui/scroll-body'
import { TapArea } from '@/components/ui/tappable'
import { Caption } from '@/components/ui/text'
import { Deck } from '@/components/word/deck'
import { LookUpPanel } from '@/components/word/look-up-panel'
import { WordCard } from '@/components/word/word-card'
import { commonCopy } from '@/constants/copy/common'
import { reviewCopy } from '@/constants/copy/review'
import { useRecallCard } from '@/hooks/use-flash-card'
import { useRebuildPercent } from '@/hooks/use-open-book'
import { useReview } from '@/hooks/use-review'
import type { Word } from '@/services/storage/records'

type CardProps = {
  word: Word
  revealed: boolean
  onReveal: (word: Word) => void
}

const ReviewCard = memo(function ReviewCard(props: CardProps) {
  const { word, revealed, onReveal } = props
  const shown = useRecallCard(word, !revealed)
  const percent = useRebuildPercent(word.sourceBookId)
  if (!shown) return <WaitingForBook percent={percent} />
  return (
    <>
      <ScrollBody>
        <TapArea className='grow' onPress={() => onReveal(word)}>
          <Card>
            <WordCard {...shown} />
          </Card>
        </TapArea>
      </ScrollBody>
      {shown.panel && <LookUpPanel {...shown.panel} />}
    </>
  )
})

export default function ReviewScreen() {
  const { word, revealedWord, reveal, ...review } = useReview()
  const frame = { grouped: true, inTabs: true, title: commonCopy.tabs.review }
  if (!word)
    return (
      <Screen {...frame}>
        <Notice
          icon='check'
          title={reviewCopy.done}
          body={review.whatComesNext}
        />
      </Screen>
    )
  return (
    <Screen
      {...frame}
      actions={
        <Caption className='px-2'>{reviewCopy.left(review.count)}</Caption>
      }
      footer={
        word === revealedWord ? (
          <GradeButtons stage={word.stage} onGrade={review.grade} />
        ) : (
          <Button
            label={reviewCopy.reveal}
            className='min-h-14'
            onPress={() => reveal(word)}
          />
        )
      }>
      <Deck card={word} next={review.nextWord}>
        {(own) => (
          <ReviewCard
            word={own}
            revealed={own === revealedWord}
            onReveal={reveal}
          />
        )}
      </Deck>
    </Screen>
  )
}
