import { memo } from 'react'

import { ButtonPair } from '@/components/ui/button-pair'
import { studyCopy } from '@/constants/copy/study'
import type { StudyAnswer } from '@/controllers/study'

type Props = {
  atLimit: boolean
  onAnswer: (answer: StudyAnswer) => void
  onSkip: () => void
  onStop: () => void
}

/** At the limit, the cards can still be read without claiming to know them. */
export const AnswerButtons = memo(function AnswerButtons(props: Props) {
  const { atLimit, onAnswer, onSkip, onStop } = props
  return (
    <>
      {atLimit && (
        <ButtonPair
          secondary={{ label: studyCopy.stop, onPress: onStop }}
          primary={{ label: studyCopy.skip, onPress: onSkip }}
        />
      )}
      <ButtonPair
        secondary={{ label: studyCopy.know, onPress: () => onAnswer('know') }}
        primary={{
          label: studyCopy.learn,
          disabled: atLimit,
          onPress: () => onAnswer('learn'),
        }}
      />
    </>
  )
})
