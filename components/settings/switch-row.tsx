import { Switch, View } from 'react-native'

import { TapArea } from '@/components/ui/tappable'
import { Label } from '@/components/ui/text'
import { COLORS } from '@/constants/colors'

const TRACK = { false: COLORS.gray400, true: COLORS.blue600 }

type Props = { title: string; on: boolean; onToggle: () => void }

export function SwitchRow({ title, on, onToggle }: Props) {
  return (
    <View className='min-h-16 flex-row items-center gap-3 px-4 py-3'>
      <Label className='flex-1'>{title}</Label>
      <Switch
        accessibilityLabel={title}
        value={on}
        trackColor={TRACK}
        thumbColor={COLORS.white}
        onValueChange={onToggle}
      />
      {/* Over the switch, which is a small target and would act on a double tap. */}
      <TapArea
        testID='switch-row'
        className='absolute inset-0'
        onPress={onToggle}
      />
    </View>
  )
}
