import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { BUNDLE_ID, prebuildProject, requireFromMobile } from './expoCli.js';

const { Manifest, Scheme } = requireFromMobile('expo/config-plugins').AndroidConfig;

const projectDirectory = await prebuildProject('android');
const mainDirectory = path.join(projectDirectory, 'app/src/main');
const readManifest = (directory) =>
  Manifest.readAndroidManifestAsync(path.join(directory, 'AndroidManifest.xml'));
const document = await readManifest(mainDirectory);
const application = Manifest.getMainApplicationOrThrow(document);

const getName = (element) => element.$['android:name'];
const isKept = (element) => element.$['tools:node'] !== 'remove';
const hasSource = (className) =>
  fs.existsSync(path.join(mainDirectory, 'java', `${className.replaceAll('.', '/')}.java`));

describe('the application', () => {
  it('handles app:// and the package name as URL schemes', () => {
    const schemes = Scheme.getSchemesFromManifest(document);

    expect(schemes).toEqual(expect.arrayContaining(['app', BUNDLE_ID]));
  });

  it('receives shared plain text in its single task', () => {
    const activity = Manifest.getMainActivityOrThrow(document);
    const mimeTypes = activity['intent-filter']
      .filter((filter) => getName(filter.action[0]).startsWith('android.intent.action.SEND'))
      .flatMap((filter) => filter.data.map((data) => data.$['android:mimeType']));

    expect(mimeTypes).toEqual(['text/plain']);
    expect(activity.$['android:launchMode']).toBe('singleTask');
  });

  it('derives MainActivity from LaunchIntentActivity', () => {
    const className = 'com.hopword.launch.LaunchIntentActivity';
    const sourcePath = path.join(mainDirectory, 'java', ...BUNDLE_ID.split('.'), 'MainActivity.kt');

    expect(fs.readFileSync(sourcePath, 'utf8')).toContain(`MainActivity : ${className}()`);
    expect(hasSource(className)).toBe(true);
  });

  it('declares only the internet and vibration permissions', () => {
    expect(document.manifest['uses-permission'].filter(isKept).map(getName)).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it('opts out of backup, and restricts device transfer', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it("raises AsyncStorage's database size", () => {
    const properties = fs.readFileSync(path.join(projectDirectory, 'gradle.properties'), 'utf8');

    expect(properties).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
  });
});

describe('the widget', () => {
  it('has a receiver for updates', () => {
    const [receiver] = application.receiver;

    expect(getName(receiver)).toBe('.widget.GoLinks');
    expect(hasSource(`${BUNDLE_ID}.widget.GoLinks`)).toBe(true);
    expect(receiver['intent-filter'][0].action.map(getName)).toContain(
      'android.appwidget.action.APPWIDGET_UPDATE',
    );
  });

  it('has its fonts', () => {
    expect(fs.readdirSync(path.join(mainDirectory, 'assets/fonts'))).toEqual([
      'Figtree_400Regular.ttf',
      'Figtree_600SemiBold.ttf',
    ]);
  });

  it("replaces the library's public image provider under the same authority", async () => {
    const packagePath = requireFromMobile.resolve('react-native-android-widget/package.json');
    const { manifest } = await readManifest(path.join(packagePath, '../android/src/main'));
    const [libraryProvider] = manifest.application[0].provider;
    const ownProvider = application.provider.find(isKept);
    const removedProvider = application.provider.find((provider) => !isKept(provider));

    expect(getName(removedProvider)).toBe(manifest.$.package + getName(libraryProvider));
    expect(ownProvider.$['android:authorities']).toBe(libraryProvider.$['android:authorities']);
    expect(hasSource(getName(ownProvider))).toBe(true);
  });
});
