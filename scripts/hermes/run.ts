import { execFile, spawnSync } from 'node:child_process'
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { promisify } from 'node:util'

import { summariseProfile } from './profile'
import { packInput, readAnswer } from './protocol'

export type Finished<Output> = { output: Output; peakBytes: number }

const BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
}
const HERMES = resolve(
  'node_modules/hermes-engine-cli',
  BINARIES[process.platform] ?? 'none',
)

/**
 * Why Hermes cannot run here, if it cannot. Where the package has a binary, a
 * failure to start is a fault, and is left to fail.
 */
export function whyNoHermes() {
  const { platform, arch } = process
  // The Mac's binary is universal, and other Arm machines may emulate x86-64.
  const runs = () => spawnSync(HERMES, ['-version']).status === 0
  return (platform in BINARIES && arch === 'x64') || runs()
    ? undefined
    : `hermes-engine-cli has no binary that runs on ${platform} ${arch}`
}

const execute = (program: string, args: string[], env?: object) =>
  promisify(execFile)(program, args, {
    env: { ...process.env, ...env },
    maxBuffer: Infinity,
  })

async function inScratchFolder<Result>(
  work: (folder: string) => Promise<Result>,
) {
  const folder = await mkdtemp(join(tmpdir(), 'hermes-'))
  try {
    return await work(folder)
  } finally {
    await rm(folder, { recursive: true })
  }
}

/** Bundles a job's module as the app's release build would. */
export const bundleForHermes = (jobPath: string) =>
  inScratchFolder(async (folder) => {
    const bundle = join(folder, 'bundle.js')
    await execute(
      process.execPath,
      [
        resolve('node_modules/expo/bin/cli'),
        ...'export:embed --platform android --dev false --minify false'.split(
          ' ',
        ),
        ...['--entry-file', join(__dirname, 'entry.js')],
        ...['--bundle-output', bundle],
      ],
      {
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_USE_RN_FETCH: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OVERRIDE_METRO_CONFIG: join(__dirname, 'metro.config.js'),
        HERMES_JOB: resolve(jobPath),
      },
    )
    const parts = [join(__dirname, 'prelude.js'), bundle]
    return (await Promise.all(parts.map((path) => readFile(path)))).join(';\n')
  })

/** Runs a bundle as optimised bytecode, in a process of its own. */
export const runOnHermes = <Output>(
  bundle: string,
  input: unknown,
  onProfile?: (summary: string) => void,
) =>
  inScratchFolder(async (folder): Promise<Finished<Output>> => {
    const [source, bytecode] = [join(folder, 'job.js'), join(folder, 'job.hbc')]
    await writeFile(
      source,
      `var jobInput = ${JSON.stringify(packInput(input))};\n${bundle}`,
    )
    await execute(HERMES, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      bytecode,
      source,
    ])
    const { stdout, stderr } = await execute(HERMES, [
      '-gc-print-stats',
      ...(onProfile ? ['-sample-profiling'] : []),
      bytecode,
    ])
    onProfile?.(summariseProfile(stderr))
    return {
      output: readAnswer(stdout),
      peakBytes: Number(/"Peak RSS": (\d+)/.exec(stderr)?.[1]),
    }
  })
