import { router } from 'expo-router'

import { ROUTES } from '@/constants/routes'

/** Unlike `push`, a double tap opens the screen once. */
export const goTo = (route: string) => router.navigate(route)

export const goToLibrary = () => router.dismissTo(ROUTES.library)

/** A reloaded browser page has no screen behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : goToLibrary())
