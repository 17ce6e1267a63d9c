import { commonCopy } from '@/constants/copy/common'
import { goToLibrary } from '@/utils/navigation.helpers'

import type { ButtonProps } from './ui/button'
import { Notice } from './ui/notice'
import { Screen } from './ui/screen'

const TO_LIBRARY = { label: commonCopy.toLibrary, onPress: goToLibrary }

type Props = { title: string; body: string; action?: ButtonProps }

export function TroubleScreen({ action = TO_LIBRARY, ...message }: Props) {
  return (
    <Screen title={commonCopy.appName}>
      <Notice icon='alert-circle' action={action} {...message} />
    </Screen>
  )
}
