const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const SOURCE_NAME = 'WidgetImageProvider.java';
const SOURCE_DIRECTORY = 'app/src/main/java/com/hopword/widget';

const buildElement = (name, attributes) => ({ $: { 'android:name': name, ...attributes } });

function replaceProvider(modConfig) {
  const document = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);
  application.provider = [
    ...(application.provider ?? []),
    buildElement('com.reactnativeandroidwidget.RNWidgetImageProvider', { 'tools:node': 'remove' }),
    buildElement('com.hopword.widget.WidgetImageProvider', {
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:exported': 'true',
    }),
  ];
  // Package visibility would otherwise hide the default launcher from the provider.
  const homeIntent = {
    action: [buildElement('android.intent.action.MAIN')],
    category: [buildElement('android.intent.category.HOME')],
  };
  document.manifest.queries[0].intent.push(homeIntent);
  return modConfig;
}

async function copyProviderSource(modConfig) {
  const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, SOURCE_DIRECTORY);
  await fs.mkdir(outputDirectory, { recursive: true });
  await fs.copyFile(path.join(__dirname, SOURCE_NAME), path.join(outputDirectory, SOURCE_NAME));
  return modConfig;
}

/** Replaces the widget library's image provider, which every installed app may read. */
module.exports = function withPrivateWidgetImages(config) {
  const configWithProvider = withAndroidManifest(config, replaceProvider);
  return withDangerousMod(configWithProvider, ['android', copyProviderSource]);
};
