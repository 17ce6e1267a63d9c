import { View } from 'react-native'
import { twMerge } from 'tailwind-merge'

type Props = { label: string; share: number; className?: string }

export function ProgressBar({ label, share, className }: Props) {
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(share * 100)}
      className={twMerge('h-1 overflow-hidden bg-slate-200', className)}>
      <View
        className='h-full bg-blue-600'
        style={{ width: `${share * 100}%` }}
      />
    </View>
  )
}
