import { router } from 'expo-router'

import { LevelOffer } from '@/components/level/level-offer'
import { LimitBanner } from '@/components/study/limit-banner'
import { SessionSummary } from '@/components/study/session-summary'
import { StepProgress } from '@/components/study/step-progress'
import { Button } from '@/components/ui/button'
import { ButtonPair } from '@/components/ui/button-pair'
import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { Busy, Notice } from '@/components/ui/notice'
import { Row } from '@/components/ui/row'
import { Screen } from '@/components/ui/screen'
import { ScrollBody } from '@/components/ui/scroll-body'
import { Section } from '@/components/ui/section'
import { WordCard } from '@/components/word/word-card'
import { previewCopy, studyCopy, summaryCopy } from '@/constants/copy/study'
import { ROUTES } from '@/constants/routes'
import { useLevelOffer } from '@/hooks/use-level-offer'
import { type StudySession, useStudySession } from '@/hooks/use-study-session'
import { goBack } from '@/utils/navigation.helpers'

type Props = { session: StudySession }

const frameOf = ({ title, progress, undo }: StudySession) => ({
  grouped: true,
  title,
  onBack: goBack,
  actions: (
    <IconButton
      icon='rotate-ccw'
      label={studyCopy.undo}
      disabled={progress.done === 0}
      onPress={undo}
    />
  ),
})

function Cards({ session }: Props) {
  const { shown, progress, atLimit, answer, stop } = session
  return (
    <Screen
      {...frameOf(session)}
      footer={
        <ButtonPair
          secondary={{
            label: studyCopy.know,
            onPress: () => answer('know'),
          }}
          primary={{
            label: studyCopy.learn,
            disabled: atLimit,
            onPress: () => answer('learn'),
          }}
        />
      }>
      <StepProgress {...progress} />
      {shown ? (
        <ScrollBody key={shown.card.entry.lemma}>
          {atLimit && <LimitBanner />}
          {atLimit && progress.done > 0 && (
            <Button label={studyCopy.finishEarly} onPress={stop} />
          )}
          <Card>
            <WordCard {...shown} />
          </Card>
        </ScrollBody>
      ) : (
        <Busy />
      )}
    </Screen>
  )
}

function Summary({ session }: Props) {
  const { summary, atLimit, studyOn, markReached, finish } = session
  const offer = useLevelOffer()
  const done = { label: summaryCopy.done, onPress: finish }
  return (
    <Screen
      {...frameOf(session)}
      footer={
        studyOn ? (
          <ButtonPair
            secondary={done}
            primary={{
              label: summaryCopy.studyOn,
              onPress: studyOn,
            }}
          />
        ) : (
          <Button {...done} />
        )
      }>
      <ScrollBody>
        <SessionSummary {...summary} />
        <Section>
          {markReached && (
            <Row
              icon='bookmark'
              {...summaryCopy.markReached(summary.unit)}
              onPress={markReached}
            />
          )}
          {summary.added > 0 && (
            <Row
              icon='repeat'
              title={summaryCopy.review}
              onPress={() => router.dismissTo(ROUTES.review)}
            />
          )}
        </Section>
        {atLimit && <LimitBanner />}
        {offer && <LevelOffer {...offer} />}
      </ScrollBody>
    </Screen>
  )
}

export default function StudyScreen() {
  const session = useStudySession()
  if (session.empty)
    return (
      <Screen title={session.title} onBack={goBack}>
        <Notice icon='check' title={previewCopy.nothingToStudy} />
      </Screen>
    )
  return session.finished ? (
    <Summary session={session} />
  ) : (
    <Cards session={session} />
  )
}
