import { router } from 'expo-router'

import { ROUTES } from '@/constants/routes'

/** A reloaded browser page has no screen behind it. */
export const goBack = () =>
  router.canGoBack() ? router.back() : router.replace(ROUTES.library)
