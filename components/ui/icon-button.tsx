import { twMerge } from 'tailwind-merge'

import { Icon, type IconName } from './icon'
import { Tappable, type TappableProps } from './tappable'

type Props = TappableProps & { icon: IconName; tinted?: boolean }

export function IconButton({ icon, tinted, ...props }: Props) {
  return (
    <Tappable
      {...props}
      className={twMerge(
        'items-center justify-center rounded-full',
        tinted && 'bg-blue-50',
        props.disabled && 'opacity-30',
      )}>
      <Icon name={icon} size={22} color={tinted ? 'blue600' : 'gray600'} />
    </Tappable>
  )
}
