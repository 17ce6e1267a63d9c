import { View } from 'react-native'

import { LimitBanner } from '@/components/study/limit-banner'
import { Button } from '@/components/ui/button'
import { Tappable } from '@/components/ui/tappable'
import { Label } from '@/components/ui/text'
import { studyCopy } from '@/constants/copy/study'
import { wordsCopy } from '@/constants/copy/words'
import type { WordState } from '@/services/storage/records'

type Props = {
  state: WordState
  atLimit: boolean
  onLearn: () => void
  onReset: () => void
  onMarkKnown: () => void
  onRemove: () => void
}

export function WordActions(props: Props) {
  const { state, atLimit, onLearn, onReset, onMarkKnown, onRemove } = props
  const restart =
    state === 'new'
      ? { label: studyCopy.learn, disabled: atLimit, onPress: onLearn }
      : { label: wordsCopy.reset, onPress: onReset }
  return (
    <>
      {state === 'new' && atLimit && <LimitBanner />}
      <View className='mt-2 flex-row flex-wrap gap-3'>
        <Button tone='tinted' className='min-w-[45%] grow' {...restart} />
        <Button
          label={studyCopy.know}
          tone='tinted'
          className='min-w-[45%] grow'
          disabled={state === 'known'}
          onPress={onMarkKnown}
        />
      </View>
      <Tappable
        label={wordsCopy.remove}
        className='items-center justify-center'
        onPress={onRemove}>
        <Label className='text-red-600'>{wordsCopy.remove}</Label>
      </Tappable>
    </>
  )
}
