import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'

import { Caption, Label } from './text'

/** Leaves the header's buttons within reach. */
const BELOW_HEADER = 64

const LOOKS: ToastConfig = {
  info: ({ isVisible, text1, text2 }) =>
    isVisible && (
      <View role='alert' className='mx-4 rounded-3xl bg-gray-900 px-5 py-3'>
        <Label className='text-white'>{text1}</Label>
        {text2 ? <Caption className='text-gray-200'>{text2}</Caption> : null}
      </View>
    ),
}

export function Toaster() {
  const { top } = useSafeAreaInsets()
  return <Toast type='info' config={LOOKS} topOffset={top + BELOW_HEADER} />
}
