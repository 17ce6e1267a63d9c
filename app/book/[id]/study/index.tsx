import { Redirect, router } from 'expo-router'
import { memo } from 'react'

import { LevelOffer } from '@/components/level/level-offer'
import { AnswerButtons } from '@/components/study/answer-buttons'
import { LimitBanner } from '@/components/study/limit-banner'
import { AddedWords, SessionSummary } from '@/components/study/session-summary'
import { StepProgress } from '@/components/study/step-progress'
import { Button } from '@/components/ui/button'
import { ButtonPair } from '@/components/ui/button-pair'
import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { Busy } from '@/components/ui/notice'
import { Row } from '@/components/ui/row'
import { Screen } from '@/components/ui/screen'
import { ScrollBody } from '@/components/ui/scroll-body'
import { Section } from '@/components/ui/section'
import { Caption } from '@/components/ui/text'
import { Deck } from '@/components/word/deck'
import { LookUpPanel } from '@/components/word/look-up-panel'
import { WordCard } from '@/components/word/word-card'
import { studyCopy, summaryCopy } from '@/constants/copy/study'
import { ROUTES } from '@/constants/routes'
import type { Session } from '@/controllers/stores/session.store'
import { useAtLimit, useWordsLeftToday } from '@/hooks/use-daily-limit'
import { useStudyCard } from '@/hooks/use-flash-card'
import { useLevelOffer } from '@/hooks/use-level-offer'
import type { Place } from '@/hooks/use-place'
import { useSessionSummary } from '@/hooks/use-session-summary'
import { cardActions, useStudySession } from '@/hooks/use-study-session'
import type { CountedWord } from '@/services/study/coverage'
import { goBack } from '@/utils/navigation.helpers'

const frameOf = ({ title }: Place, { steps }: Session) => ({
  grouped: true,
  title,
  onBack: goBack,
  actions: (
    <IconButton
      icon='rotate-ccw'
      label={studyCopy.undo}
      disabled={steps.length === 0}
      onPress={cardActions.onUndo}
    />
  ),
})

const WordsLeft = () => studyCopy.leftToday(useWordsLeftToday())

type CardProps = { place: Place; word: CountedWord; atLimit: boolean }

const StudyCard = memo(function StudyCard({ place, word, atLimit }: CardProps) {
  const shown = useStudyCard(place, word)
  if (!shown) return <Busy />
  return (
    <>
      <ScrollBody>
        {atLimit && <LimitBanner />}
        <Card>
          <WordCard {...shown} />
        </Card>
      </ScrollBody>
      {shown.panel && <LookUpPanel {...shown.panel} />}
    </>
  )
})

function Summary({ place, session }: { place: Place; session: Session }) {
  const { summary, atLimit, studyOn, otherList, sendOff, read, finish } =
    useSessionSummary(session)
  const offer = useLevelOffer()
  const done = { label: summaryCopy.done, onPress: finish }
  return (
    <Screen
      {...frameOf(place, session)}
      footer={
        <>
          <Caption numberOfLines={3} className='text-gray-700'>
            {sendOff}
          </Caption>
          {read ? (
            <ButtonPair secondary={done} primary={read} />
          ) : (
            <Button {...done} />
          )}
        </>
      }>
      <ScrollBody>
        <SessionSummary {...summary} />
        {atLimit && <LimitBanner />}
        {offer && <LevelOffer {...offer} />}
        <Section>
          {studyOn && (
            <Row icon='plus' title={summaryCopy.studyOn} onPress={studyOn} />
          )}
          {otherList && <Row icon='list' {...otherList} />}
          {summary.added.length > 0 && (
            <Row
              icon='repeat'
              title={summaryCopy.review(summary.kind)}
              onPress={() => router.dismissTo(ROUTES.review)}
            />
          )}
        </Section>
        <AddedWords {...summary} />
      </ScrollBody>
    </Screen>
  )
}

export default function StudyScreen() {
  const { place, session, card, nextCard } = useStudySession()
  const atLimit = useAtLimit()
  const { bookId, chapterIndex } = place.source
  if (!session) return <Redirect href={ROUTES.preview(bookId, chapterIndex)} />
  if (!card) return <Summary place={place} session={session} />
  return (
    <Screen
      {...frameOf(place, session)}
      footer={<AnswerButtons atLimit={atLimit} {...cardActions} />}>
      <StepProgress
        done={session.steps.length}
        total={session.cards.length}
        note={<WordsLeft />}
      />
      <Deck card={card} next={nextCard}>
        {(word) => <StudyCard place={place} word={word} atLimit={atLimit} />}
      </Deck>
    </Screen>
  )
}
