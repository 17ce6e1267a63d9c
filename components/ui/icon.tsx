import Feather from '@expo/vector-icons/Feather'

import { COLORS } from '@/constants/colors'

export type IconName = keyof typeof Feather.glyphMap

type Props = { name: IconName; size?: number; color?: keyof typeof COLORS }

export function Icon({ name, size = 20, color = 'gray600' }: Props) {
  return <Feather aria-hidden name={name} size={size} color={COLORS[color]} />
}
