const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withJavaSource = require('./withJavaSource');

const CLASS_NAME = 'com.hopword.widget.WidgetImageProvider';

const buildElement = (name, attributes) => ({ $: { 'android:name': name, ...attributes } });

function replaceProvider(modConfig) {
  const document = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);
  application.provider = [
    ...(application.provider ?? []),
    buildElement('com.reactnativeandroidwidget.RNWidgetImageProvider', { 'tools:node': 'remove' }),
    buildElement(CLASS_NAME, {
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

/** Replaces the widget library's image provider, which every installed app may read. */
module.exports = function withPrivateWidgetImages(config) {
  return withJavaSource(withAndroidManifest(config, replaceProvider), CLASS_NAME);
};
