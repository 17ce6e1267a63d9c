import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet'
import { type PropsWithChildren, type ReactNode, useRef } from 'react'
import { Modal, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { commonCopy } from '@/constants/copy/common'

import { Button } from './button'
import { type Question, QuestionPanel } from './confirm-dialog'
import { TapArea } from './tappable'
import { Toaster } from './toaster'

// The library's own parts announce themselves in English, as sliders.
function Backdrop(props: BottomSheetBackdropProps) {
  const sheet = useBottomSheet()
  return (
    <View aria-hidden className='absolute inset-0'>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior='none'>
        <TapArea className='flex-1' onPress={() => sheet.close()} />
      </BottomSheetBackdrop>
    </View>
  )
}
const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={style} className='rounded-t-3xl bg-white' />
)
const Handle = () => (
  <View className='my-3 h-1 w-10 self-center rounded-full bg-gray-200' />
)

/** The default spring settles slowly, and the screen takes no tap until it has. */
const SLIDE = { duration: 200 }

type Props = PropsWithChildren<{
  label: string
  /** Takes the place of the content until it is answered. */
  question?: Question
  /** Drawn over the sheet, and does not scroll with it. */
  overlay?: ReactNode
  onClose: () => void
}>

/** Open while mounted. The Modal covers the tab bar, holds the focus and takes Android's back. */
export function Sheet({ label, question, overlay, onClose, children }: Props) {
  const sheet = useRef<BottomSheet>(null)
  const { top, bottom } = useSafeAreaInsets()
  const close = () => sheet.current?.close()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={close}>
      <GestureHandlerRootView>
        <BottomSheet
          ref={sheet}
          enablePanDownToClose
          overDragResistanceFactor={0}
          animationConfigs={SLIDE}
          topInset={top + 48}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}>
          <BottomSheetScrollView>
            <View className='gap-3 px-4' style={{ paddingBottom: bottom + 16 }}>
              {question ? (
                <QuestionPanel question={question} />
              ) : (
                <>
                  {children}
                  <Button
                    label={commonCopy.close}
                    tone='secondary'
                    onPress={close}
                  />
                </>
              )}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
        {overlay && !question ? (
          <View
            pointerEvents='box-none'
            className='absolute inset-x-0'
            style={{ top, bottom }}>
            {overlay}
          </View>
        ) : null}
        <Toaster />
      </GestureHandlerRootView>
    </Modal>
  )
}
