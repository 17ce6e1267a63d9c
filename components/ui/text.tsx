import { Text, type TextProps } from 'react-native'
import { twMerge } from 'tailwind-merge'

function styled(base: string, defaults?: TextProps) {
  return function StyledText({ className, ...props }: TextProps) {
    return (
      <Text className={twMerge(base, className)} {...defaults} {...props} />
    )
  }
}

/** Screen readers take the language from one prop on iOS and another on the web. */
const IN_ENGLISH = { accessibilityLanguage: 'en', lang: 'en' }

export const Title = styled('text-lg font-semibold text-gray-900', {
  role: 'heading',
})
export const SectionTitle = styled('text-sm font-semibold text-gray-600', {
  role: 'heading',
})
export const Label = styled('text-base font-medium text-gray-900')
export const Body = styled('text-base leading-relaxed text-gray-600')
export const Caption = styled('text-sm text-gray-500')
export const Figure = styled('text-2xl font-bold text-gray-900')
export const Headword = styled(
  'font-book-bold text-lg text-gray-900',
  IN_ENGLISH,
)
export const Prose = styled(
  'font-book text-lg leading-relaxed text-gray-900',
  IN_ENGLISH,
)
