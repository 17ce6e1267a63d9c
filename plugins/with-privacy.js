const { mkdirSync, writeFileSync } = require('node:fs')
const { dirname, join } = require('node:path')

const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins')

/** An include rule leaves out all else. MMKV's default folder holds progress and no book text. */
const PROGRESS_ONLY = '<include domain="file" path="mmkv/" />'

const ANDROID_FILES = {
  // Android 11 and earlier.
  'main/res/xml/backup_rules.xml': `<full-backup-content>${PROGRESS_ONLY}</full-backup-content>`,
  'main/res/xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${PROGRESS_ONLY}</cloud-backup>
  <device-transfer>${PROGRESS_ONLY}</device-transfer>
</data-extraction-rules>`,
  // A debug build needs the network to reach Metro.
  'release/AndroidManifest.xml': `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>`,
}

const withAndroidFiles = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [name, xml] of Object.entries(ANDROID_FILES)) {
        const path = join(mod.modRequest.platformProjectRoot, 'app/src', name)
        mkdirSync(dirname(path), { recursive: true })
        writeFileSync(path, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`)
      }
      return mod
    },
  ])

const withBackupRules = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults,
    )
    $['android:fullBackupContent'] = '@xml/backup_rules'
    $['android:dataExtractionRules'] = '@xml/data_extraction_rules'
    return mod
  })

/** Runs at each launch, before any JavaScript. Expo has no call that sets this flag. */
const SKIP_ICLOUD = `    do {
      var onDevice = FileManager.default
        .urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("on-device", isDirectory: true)
      try FileManager.default.createDirectory(at: onDevice, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try onDevice.setResourceValues(values)
    } catch {
      NSLog("Could not keep books out of the backup: %@", error.localizedDescription)
    }`

/** Prebuild fails if the template has lost the anchor. */
const withFolderOutOfICloud = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SKIP_ICLOUD,
      tag: 'with-privacy',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents
    return mod
  })

/** Mods run last to first, so app.json lists this plugin before expo-notifications. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })

module.exports = (config) =>
  withPlugins(config, [
    withAndroidFiles,
    withBackupRules,
    withFolderOutOfICloud,
    withoutPush,
  ])
