import { createStore } from 'zustand'

import { save } from '@/controllers/storage'
import type { Change, Database } from '@/services/storage/database'
import {
  type Profile,
  ProfileSchema,
  soundFieldsOf,
} from '@/services/storage/records'

const NEW_PROFILE: Profile = {
  targetCoverage: 95,
  dailyNewLimit: 20,
  activityDays: [],
  newAddedToday: 0,
  newAddedDate: '',
}

export const profileStore = createStore<Profile>(() => NEW_PROFILE)

export const profileChange = (value: Profile): Change => ({
  store: 'profile',
  key: 'profile',
  value,
})

export const showProfile = (profile: Profile) =>
  profileStore.setState(profile, true)

const mend = (damaged: object) => ({
  ...NEW_PROFILE,
  ...soundFieldsOf(damaged),
})

export const loadProfile = async (database: Database) =>
  showProfile(
    (await database.get('profile', 'profile', ProfileSchema, mend)) ??
      NEW_PROFILE,
  )

export const profileActions = {
  update: (fields: Partial<Profile>) =>
    save(async (database) => {
      const profile = { ...profileStore.getState(), ...fields }
      await database.commit([profileChange(profile)])
      showProfile(profile)
    }),
}
