import type { TimeFieldProps } from './time-field'

export function TimeField({ label, time, onChange }: TimeFieldProps) {
  return (
    <input
      type='time'
      aria-label={label}
      className='min-h-11 rounded-xl bg-blue-50 px-3 text-base text-blue-700'
      value={time}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  )
}
