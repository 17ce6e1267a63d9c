import { Pressable, Switch, View } from 'react-native'

import { Label } from '@/components/ui/text'
import { COLORS } from '@/constants/colors'

const TRACK = { false: COLORS.gray400, true: COLORS.blue600 }

type Props = { title: string; on: boolean; onToggle: () => void }

/** The title toggles too, since a switch alone is a small target. */
export function SwitchRow({ title, on, onToggle }: Props) {
  return (
    <View className='flex-row items-center gap-3 px-4'>
      <Pressable
        accessible={false}
        tabIndex={-1}
        className='min-h-16 flex-1 justify-center py-3'
        onPress={onToggle}>
        <Label>{title}</Label>
      </Pressable>
      <Switch
        aria-label={title}
        value={on}
        trackColor={TRACK}
        thumbColor={COLORS.white}
        onValueChange={onToggle}
      />
    </View>
  )
}
