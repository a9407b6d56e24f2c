// All that can be checked of the phone app without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import {
  packagesInPhoneBundle,
  PHONE_OUTPUT,
  PLATFORMS,
  type Platform,
} from './bundledPackages.mjs';
import { checkNativeProjects } from './checkNativeProjects.mjs';

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform as string];

function run(program: string, args: string[]): string {
  const { status, stdout, error } = spawnSync(program, args, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    console.error(
      `Failed: ${[program, ...args].join(' ')}`,
      error?.message ?? '',
    );
    process.exit(1);
  }
  return stdout;
}

function reactNative(command: string): string {
  return run(process.execPath, [
    'node_modules/react-native/cli.js',
    ...command.split(' '),
  ]);
}

function checkBundle(platform: Platform): void {
  const bundle = `${PHONE_OUTPUT}/${platform}.js`;
  reactNative(
    `bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundle} --sourcemap-output ${bundle}.map --assets-dest ${PHONE_OUTPUT}/${platform}`,
  );
  run(`node_modules/hermes-compiler/hermesc/${HERMESC}`, [
    '-w',
    '-emit-binary',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
}

/** A package whose JavaScript is bundled and whose native half is not linked crashes the app at start. */
function checkLinking(platform: Platform): void {
  const { dependencies } = JSON.parse(
    reactNative(`config --platform ${platform}`),
  ) as {
    dependencies: Record<
      string,
      { platforms: Partial<Record<Platform, object | null>> }
    >;
  };
  const unlinked = [...packagesInPhoneBundle(platform)]
    .filter(
      folder =>
        existsSync(join(folder, 'android/build.gradle')) &&
        readdirSync(folder).some(file => file.endsWith('.podspec')),
    )
    .map(folder => folder.replace(/.*node_modules\//, ''))
    .filter(name => !dependencies[name]?.platforms[platform]);
  assert.deepEqual(
    unlinked,
    [],
    `Not linked on ${platform}. Add them to package.json`,
  );
}

console.log('Native projects');
checkNativeProjects();
rmSync(PHONE_OUTPUT, { recursive: true, force: true });
mkdirSync(PHONE_OUTPUT, { recursive: true });
for (const platform of PLATFORMS) {
  console.log(`${platform}: release bundle and Hermes bytecode`);
  checkBundle(platform);
  console.log(`${platform}: autolinking and codegen`);
  checkLinking(platform);
  reactNative(
    `codegen --platform ${platform} --outputPath ${PHONE_OUTPUT}/codegen`,
  );
}
