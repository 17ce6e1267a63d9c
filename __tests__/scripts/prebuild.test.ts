import { execFileSync } from 'node:child_process'
import {
  copyFileSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'

import { XMLParser } from 'fast-xml-parser'

let project

const expo = (tool, ...args) =>
  execFileSync(
    process.execPath,
    [resolve('node_modules/expo/bin', tool), ...args],
    {
      cwd: project,
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  )

const textOf = (path) => readFileSync(resolve(project, path), 'utf8')
const xmlOf = (path) =>
  new XMLParser({
    ignoreAttributes: false,
    ignoreDeclaration: true,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (name) => name === 'uses-permission',
  }).parse(textOf(path))

const MANIFEST = 'android/app/src/main/AndroidManifest.xml'
const APP_DELEGATE = 'ios/app/AppDelegate.swift'

const linked = (command, platform = 'android') =>
  JSON.parse(expo('autolinking', command, '--platform', platform, '--json'))

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'prebuild-'))
  for (const file of ['app.json', 'package.json'])
    copyFileSync(file, join(project, file))
  for (const folder of ['assets', 'node_modules', 'plugins'])
    symlinkSync(resolve(folder), join(project, folder), 'junction')
  expo('cli', 'prebuild', '--no-install')
})

afterAll(() => rmSync(project, { recursive: true }))

it("backs up only MMKV's own folder on Android, before and after Android 12", () => {
  expect(xmlOf(MANIFEST).manifest.application).toMatchObject({
    allowBackup: 'true',
    fullBackupContent: '@xml/backup_rules',
    dataExtractionRules: '@xml/data_extraction_rules',
  })
  const rules = { include: { domain: 'file', path: 'mmkv/' } }
  expect(xmlOf('android/app/src/main/res/xml/backup_rules.xml')).toEqual({
    'full-backup-content': rules,
  })
  expect(
    xmlOf('android/app/src/main/res/xml/data_extraction_rules.xml'),
  ).toEqual({
    'data-extraction-rules': {
      'cloud-backup': rules,
      'device-transfer': rules,
    },
  })
})

it("leaves Android's release only the permissions in use, the libraries' included", () => {
  const libraries = [
    ...linked('resolve').modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(linked('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ].map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))

  const declared = [
    MANIFEST,
    'android/app/src/release/AndroidManifest.xml',
    ...libraries.filter(existsSync),
  ].flatMap((path) => xmlOf(path).manifest['uses-permission'] ?? [])
  const merged = new Set(declared.map(({ name }) => name))
  for (const { name, node } of declared)
    if (node === 'remove') merged.delete(name)

  expect([...merged].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
  ])
})

it('gives iOS no entitlement, usage prompt, background mode or file sharing', () => {
  expect(textOf('ios/app/app.entitlements')).not.toContain('<key>')
  expect(textOf('ios/app/Info.plist')).not.toMatch(
    /UsageDescription|UIBackgroundModes|UIFileSharingEnabled/,
  )
})

it('gives iOS a scene, without which an app built with Xcode 27 does not start', () => {
  expect(textOf('ios/app/Info.plist')).toMatch(
    /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/,
  )
  expect(textOf(APP_DELEGATE)).toContain('ExpoReactNativeFactoryProvider')
})

it('flags the folder of books against iCloud before React Native starts', () => {
  expect(textOf(APP_DELEGATE)).toMatch(
    /didFinishLaunchingWithOptions[^]*"on-device"[^]*isExcludedFromBackup = true[^]*setResourceValues[^]*ExpoReactNativeFactory\(/,
  )
})

it('links no pod to Photos, for which the App Store wants a purpose string', () => {
  const podspecs = Object.values(
    linked('react-native-config', 'ios').dependencies,
  ).map(({ platforms }) => platforms.ios.podspecPath)
  expect(podspecs.length).toBeGreaterThan(5)
  expect(podspecs.filter((path) => /Photos/.test(textOf(path)))).toEqual([])
})

it('names the app in Japanese on both platforms', () => {
  expect(textOf('ios/app/Info.plist')).toContain('よむまえ英単語')
  expect(textOf('android/app/src/main/res/values/strings.xml')).toContain(
    'よむまえ英単語',
  )
})
