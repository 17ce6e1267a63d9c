import { View } from 'react-native'

import { LevelQuestion } from '@/components/level/level-question'
import { LevelResult } from '@/components/level/level-result'
import { StepProgress } from '@/components/study/step-progress'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Screen } from '@/components/ui/screen'
import { levelCopy } from '@/constants/copy/level'
import { useLevelCheck } from '@/hooks/use-level-check'
import { goBack } from '@/utils/navigation.helpers'

export default function LevelCheckScreen() {
  const { word, progress, answer, undo, result, confirm } = useLevelCheck()
  // Both answers look alike, so that neither is suggested.
  const answers = (
    <View className='flex-row flex-wrap gap-3'>
      {[false, true].map((knows) => (
        <Button
          key={`${knows}`}
          label={knows ? levelCopy.yes : levelCopy.no}
          tone='tinted'
          className='min-h-14 min-w-[46%] grow px-1'
          onPress={() => answer(knows)}
        />
      ))}
    </View>
  )
  return (
    <Screen
      grouped
      title={levelCopy.title}
      onBack={goBack}
      actions={
        <IconButton
          icon='rotate-ccw'
          label={levelCopy.undo}
          disabled={progress.done === 0}
          onPress={undo}
        />
      }
      footer={
        word ? answers : <Button label={levelCopy.confirm} onPress={confirm} />
      }>
      {word ? (
        <>
          <StepProgress {...progress} />
          <LevelQuestion word={word} />
        </>
      ) : (
        <LevelResult {...result} />
      )}
    </Screen>
  )
}
