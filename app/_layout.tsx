import '@/global.css'

import { type ErrorBoundaryProps, Stack } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { TroubleScreen } from '@/components/trouble-screen'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Busy } from '@/components/ui/notice'
import { Toaster } from '@/components/ui/toaster'
import { commonCopy, troubleCopy } from '@/constants/copy/common'
import { useCrashLog, useLaunch } from '@/hooks/use-launch'
import { goToLibrary } from '@/utils/navigation.helpers'

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  useCrashLog(error)
  const onPress = () => retry().then(goToLibrary)
  return (
    <TroubleScreen
      {...troubleCopy.crash}
      action={{ label: commonCopy.toLibrary, onPress }}
    />
  )
}

export default function RootLayout() {
  const { status, onboarded, damage, retry } = useLaunch()
  if (status === 'opening') return <Busy />
  if (status !== 'ready')
    return (
      <TroubleScreen
        {...troubleCopy[status]}
        action={{ label: troubleCopy.retry, onPress: retry }}
      />
    )
  return (
    <GestureHandlerRootView>
      <StatusBar style='dark' />
      <View className='w-full max-w-xl flex-1 self-center'>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={onboarded}>
            <Stack.Screen name='(tabs)' />
            <Stack.Screen name='book/[id]' />
            <Stack.Screen name='import/index' />
            <Stack.Screen name='export/index' />
            <Stack.Screen name='credits/index' />
          </Stack.Protected>
          <Stack.Protected guard={!onboarded}>
            <Stack.Screen name='onboarding/index' />
          </Stack.Protected>
        </Stack>
      </View>
      <ConfirmDialog question={damage} />
      <Toaster />
    </GestureHandlerRootView>
  )
}
