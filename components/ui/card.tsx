import { View, type ViewProps } from 'react-native'
import { twMerge } from 'tailwind-merge'

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={twMerge('gap-3 rounded-xl bg-white p-4', className)}
      {...props}
    />
  )
}
