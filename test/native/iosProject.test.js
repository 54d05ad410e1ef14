import fs from 'node:fs';
import path from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import plist from 'plist';
import { describe, expect, it } from 'vitest';
import { BUNDLE_ID, prebuildProject, TEAM_ID } from './expoCli.js';

const KEYCHAIN_GROUP = `${TEAM_ID}.${BUNDLE_ID}.shared`;
const EXTENSIONS = [
  { name: 'HopwordShare', type: 'share', pointId: 'com.apple.share-services' },
  { name: 'HopwordSafari', type: 'safari', pointId: 'com.apple.Safari.web-extension' },
  { name: 'HopwordWidget', type: 'widget', pointId: 'com.apple.widgetkit-extension' },
];

const projectDirectory = await prebuildProject('ios');
const project = XcodeProject.open(path.join(projectDirectory, 'Hopword.xcodeproj/project.pbxproj'));
const { targets } = project.rootObject.props;

const findTarget = (name) => targets.find((target) => target.props.name === name);
const getSetting = (name, key) =>
  findTarget(name).getDefaultConfiguration().props.buildSettings[key];

function readPlist(targetName, settingKey) {
  const filePath = path.join(projectDirectory, getSetting(targetName, settingKey));
  return plist.parse(fs.readFileSync(filePath, 'utf8'));
}
const readInfo = (targetName) => readPlist(targetName, 'INFOPLIST_FILE');
const readEntitlements = (targetName) => readPlist(targetName, 'CODE_SIGN_ENTITLEMENTS');

describe('the app target', () => {
  it('embeds exactly the three extensions', () => {
    const embeddedPaths = findTarget('Hopword')
      .props.buildPhases.filter((phase) => phase.props.isa === 'PBXCopyFilesBuildPhase')
      .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef.props.path));

    expect(embeddedPaths.sort()).toEqual(EXTENSIONS.map(({ name }) => `${name}.appex`).sort());
  });

  it('adopts the scene life cycle', () => {
    expect(readInfo('Hopword')).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
  });

  it('handles app:// and the bundle id as URL schemes', () => {
    const schemes = readInfo('Hopword').CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

    expect(schemes).toEqual(expect.arrayContaining(['app', BUNDLE_ID]));
  });

  it('is in the App Group, and has a private keychain group ahead of the shared one', () => {
    expect(readEntitlements('Hopword')).toEqual({
      'com.apple.security.application-groups': [`group.${BUNDLE_ID}`],
      'keychain-access-groups': [`${TEAM_ID}.${BUNDLE_ID}`, KEYCHAIN_GROUP],
    });
  });

  it('asks for no permission but the local network', () => {
    const keys = Object.keys(readInfo('Hopword')).filter((key) => key.endsWith('UsageDescription'));

    expect(keys).toEqual(['NSLocalNetworkUsageDescription']);
  });
});

describe.each(EXTENSIONS)('$name', ({ name, type, pointId }) => {
  it('declares its extension point', () => {
    expect(readInfo(name).NSExtension.NSExtensionPointIdentifier).toBe(pointId);
  });

  it("is signed by the team, with the app's bundle id plus one component", () => {
    expect(getSetting(name, 'DEVELOPMENT_TEAM')).toBe(TEAM_ID);
    expect(getSetting(name, 'PRODUCT_BUNDLE_IDENTIFIER')).toBe(`${BUNDLE_ID}.${type}`);
  });

  it('is in the App Group, and in the shared keychain group unless it is the widget', () => {
    expect(readEntitlements(name)).toEqual({
      'com.apple.security.application-groups': [`group.${BUNDLE_ID}`],
      'keychain-access-groups': type === 'widget' ? undefined : [KEYCHAIN_GROUP],
    });
  });

  it('compiles its own directory and the shared one', () => {
    const groups = findTarget(name).props.fileSystemSynchronizedGroups;

    expect(groups.map((group) => group.props.path)).toEqual([type, '_shared']);
  });
});

describe('the share extension', () => {
  const attributes = readInfo('HopwordShare').NSExtension.NSExtensionAttributes;

  it('is offered for one web page, one URL or text, and for nothing else', () => {
    expect(attributes.NSExtensionActivationRule).toEqual({
      NSExtensionActivationDictionaryVersion: 2,
      NSExtensionActivationSupportsText: true,
      NSExtensionActivationSupportsWebPageWithMaxCount: 1,
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    });
  });

  it('ships the preprocessing script that it names', () => {
    const fileNames = fs.readdirSync(path.join(projectDirectory, '../targets/share/assets'));

    expect(fileNames).toContain(`${attributes.NSExtensionJavaScriptPreprocessingFile}.js`);
  });
});
