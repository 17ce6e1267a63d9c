import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from './icon'
import { Tappable } from './tappable'
import { Caption, Label } from './text'

const LAYOUT = 'min-h-16 flex-row items-center gap-3 bg-white px-4 py-3'

type Props = {
  title: string
  detail?: string
  icon?: IconName
  destructive?: boolean
  /** Makes the row one of a set of choices. */
  chosen?: boolean
  onPress?: () => void
  children?: ReactNode
}

export function Row(props: Props) {
  const { title, detail, icon, destructive, chosen, onPress, children } = props
  const content = (
    <>
      {icon && <Icon name={icon} color={destructive ? 'red600' : 'gray600'} />}
      <View className='flex-1 gap-0.5'>
        <Label className={destructive ? 'text-red-600' : undefined}>
          {title}
        </Label>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </View>
      {children}
    </>
  )
  if (!onPress) return <View className={LAYOUT}>{content}</View>
  return (
    <Tappable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      label={detail ? `${title}、${detail}` : title}
      className={LAYOUT}
      onPress={onPress}>
      {content}
      {chosen === undefined ? (
        <Chevron />
      ) : (
        <Icon
          name={chosen ? 'check-circle' : 'circle'}
          color={chosen ? 'blue600' : 'gray400'}
        />
      )}
    </Tappable>
  )
}

export const Chevron = () => (
  <Icon name='chevron-right' size={16} color='gray400' />
)

export const Divider = () => <View className='h-px bg-slate-200' />
