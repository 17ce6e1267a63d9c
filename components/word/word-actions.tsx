import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Tappable } from '@/components/ui/tappable'
import { Label } from '@/components/ui/text'
import { wordsCopy } from '@/constants/copy/words'
import type { WordState } from '@/services/storage/records'

type Props = {
  state: WordState
  onReset: () => void
  onMarkKnown: () => void
  onRemove: () => void
}

export function WordActions({ state, onReset, onMarkKnown, onRemove }: Props) {
  return (
    <>
      <View className='mt-2 flex-row gap-3'>
        <Button
          label={wordsCopy.reset}
          tone='tinted'
          className='flex-1'
          disabled={state === 'new'}
          onPress={onReset}
        />
        <Button
          label={wordsCopy.markKnown}
          tone='tinted'
          className='flex-1'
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
