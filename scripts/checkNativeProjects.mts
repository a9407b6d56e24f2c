// Faults of the native projects that show in their text, where no compiler can look for them.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const IOS_APP = 'ios/BarrierAccess';

const read = (file: string): string => readFileSync(file, 'utf8');

function checkSwiftSources(): void {
  const project = read(`${IOS_APP}.xcodeproj/project.pbxproj`);
  const uncompiled = readdirSync(IOS_APP).filter(
    file =>
      file.endsWith('.swift') && !project.includes(`/* ${file} in Sources */,`),
  );
  assert.deepEqual(uncompiled, [], 'Add these to the Xcode target');
}

function checkSceneLifeCycle(): void {
  const delegate =
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/.exec(
      read(`${IOS_APP}/Info.plist`),
    )?.[1];
  assert(delegate, 'Info.plist names no scene delegate: iOS 27 stops the app');
  const source = read(`${IOS_APP}/${delegate}.swift`);
  for (const [pattern, fault] of [
    [/UIWindow\(windowScene:/, 'makes no window: the screen stays black'],
    [/launchOptions\[\.url\]/, 'loses the link that starts the app'],
    [/RCTLinkingManager\.application/, 'loses links while the app runs'],
  ] as const)
    assert.match(source, pattern, `${delegate} ${fault}`);
}

function checkResourceBundles(): void {
  assert.match(
    read('ios/Podfile'),
    /resource_bundle_targets.*\n.*IPHONEOS_DEPLOYMENT_TARGET/,
    "Xcode 27 refuses the pods' resource bundles unless the Podfile raises their deployment target",
  );
}

/** The native map crashes if the JavaScript finds a key that the native side was not given. */
function checkMapKeys(): void {
  const settings = parseEnv(read('phone.env'));
  const script = read('src/shared/platform/buildConfig.ts');
  const keys = ['android/app/build.gradle', `${IOS_APP}/AppDelegate.swift`].map(
    file => {
      const key = /"(GOOGLE_MAPS_\w+)"/.exec(read(file))?.[1];
      assert(
        key && key in settings && script.includes(`Config.${key}`),
        `${file}, phone.env and buildConfig.ts must name the same map key`,
      );
      return key;
    },
  );
  assert.notEqual(keys[0], keys[1], 'Each app needs a map key of its own');
}

export function checkNativeProjects(): void {
  checkSwiftSources();
  checkSceneLifeCycle();
  checkResourceBundles();
  checkMapKeys();
}
