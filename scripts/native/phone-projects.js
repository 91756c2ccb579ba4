import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { MOBILE } from '../lib/run.js';

const IOS = join(MOBILE, 'ios');
const WATCH_SOURCES = join(MOBILE, 'targets/watch');

const readPlist = (path) => plist.default.parse(readFileSync(join(IOS, path), 'utf8'));
const configurationsOf = (target) =>
  target.props.buildConfigurationList.props.buildConfigurations.map(
    ({ props }) => props.buildSettings,
  );

/** Inspects what `expo prebuild` has just written, for what watchOS and HealthKit require. */
export function checkIosProject() {
  const folder = readdirSync(IOS).find((name) => name.endsWith('.xcodeproj'));
  const { rootObject } = XcodeProject.open(join(IOS, folder, 'project.pbxproj'));
  const phone = rootObject.getMainAppTarget('ios');
  const watch = rootObject.props.targets.find((target) => target.isWatchOSTarget());
  assert.ok(watch, 'the project has no watch target');

  for (const settings of [phone, watch].flatMap(configurationsOf)) checkHealthAccess(settings);
  for (const settings of configurationsOf(watch)) {
    checkWatchSettings(settings, configurationsOf(phone)[0].PRODUCT_BUNDLE_IDENTIFIER);
  }
  checkEmbedded(phone, watch);
  checkWatchSources(watch);
}

function checkHealthAccess({ CODE_SIGN_ENTITLEMENTS, INFOPLIST_FILE }) {
  const healthKit = readPlist(CODE_SIGN_ENTITLEMENTS)['com.apple.developer.healthkit'];
  assert.equal(healthKit, true, `${CODE_SIGN_ENTITLEMENTS} lacks HealthKit`);
  for (const key of ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription']) {
    assert.ok(readPlist(INFOPLIST_FILE)[key], `${INFOPLIST_FILE} lacks ${key}`);
  }
}

function checkWatchSettings(settings, phoneId) {
  const info = readPlist(settings.INFOPLIST_FILE);
  assert.equal(settings.SDKROOT, 'watchos');
  assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, `${phoneId}.watchkitapp`);
  assert.equal(settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier, phoneId);
  assert.equal(info.WKApplication, true);
  assert.deepEqual(info.WKBackgroundModes, ['workout-processing']);
  assert.deepEqual(info.UIBackgroundModes, ['audio']);

  const icons = readdirSync(join(WATCH_SOURCES, 'Assets.xcassets/AppIcon.appiconset'));
  assert.ok(
    icons.some((name) => name.endsWith('.png')),
    'the watch app has no icon',
  );
}

function checkEmbedded(phone, watch) {
  const embed = phone.props.buildPhases.find(({ props }) => props.name === 'Embed Watch Content');
  assert.ok(
    embed?.props.files.some(({ props }) => props.fileRef === watch.props.productReference),
    'the phone app does not embed the watch app',
  );
  assert.ok(
    phone.props.dependencies.some(({ props }) => props.target === watch),
    'building the phone app does not build the watch app',
  );
}

/** Xcode compiles every Swift file of a synchronized folder, but for its listed exceptions. */
function checkWatchSources(watch) {
  const [group, ...others] = watch.props.fileSystemSynchronizedGroups;
  const parent = group.getReferrers().find(({ props }) => props.isa === 'PBXGroup');
  assert.deepEqual([join(IOS, parent.props.path, group.props.path), ...others], [WATCH_SOURCES]);
  const leftOut = group.props.exceptions.flatMap(({ props }) => props.membershipExceptions);
  assert.deepEqual(leftOut.toSorted(), ['Info.plist', 'expo-target.config.js']);

  const manifest = readFileSync(join(MOBILE, 'targets/Package.swift'), 'utf8');
  const inApp = [...manifest.matchAll(/path: "(.+?)"/g)]
    .map(([, path]) => relative(WATCH_SOURCES, join(MOBILE, 'targets', path)))
    .filter((path) => !path.startsWith('..'));
  assert.deepEqual(inApp, ['Core'], 'of the Swift package, only the core belongs in the app');

  const entryPoints = readdirSync(WATCH_SOURCES, { recursive: true })
    .filter((path) => path.endsWith('.swift'))
    .filter((path) => /^@main/m.test(readFileSync(join(WATCH_SOURCES, path), 'utf8')));
  assert.deepEqual(entryPoints, ['App/WatchApp.swift']);
}

/** Native modules join at `pod install` and in Gradle, which ask Expo for these same lists. */
export function checkAutolinking() {
  const ask = (command, platform) =>
    JSON.parse(
      execFileSync(
        join(MOBILE, 'node_modules/.bin/expo-modules-autolinking'),
        [command, '--platform', platform, '--json'],
        { cwd: MOBILE, encoding: 'utf8' },
      ),
    );

  const pods = ask('resolve', 'apple').modules.flatMap((module) => module.pods);
  assert.ok(
    pods.some(({ podName }) => podName === 'WakeWatch'),
    'WakeWatch is not linked',
  );

  const linksWatchLibrary = (platform) =>
    'react-native-watch-connectivity' in ask('react-native-config', platform).dependencies;
  assert.deepEqual(['ios', 'android'].filter(linksWatchLibrary), ['ios']);
}
