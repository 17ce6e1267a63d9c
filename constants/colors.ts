/** Tailwind's shades, for the props that take no class name. */
export const COLORS = {
  white: '#ffffff',
  gray100: '#f3f4f6',
  gray200: '#e5e7eb',
  gray400: '#9ca3af',
  gray500: '#6b7280',
  gray600: '#4b5563',
  gray900: '#111827',
  slate200: '#e2e8f0',
  blue300: '#93c5fd',
  blue600: '#2563eb',
  green700: '#15803d',
  amber200: '#fde68a',
  amber500: '#f59e0b',
  amber600: '#d97706',
  red600: '#dc2626',
}
