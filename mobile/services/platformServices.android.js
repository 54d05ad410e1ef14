import AsyncStorage from '@react-native-async-storage/async-storage';
import { ShareIntentModule } from 'expo-share-intent';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { renderGoLinksWidget, WIDGET_NAME } from '../widgets/renderGoLinksWidget';
import { createShareInbox } from './createShareInbox';
import { createStorageContainer } from './createStorageContainer';

function createIntentInbox() {
  // The native module keeps the intent that launched the activity, and emits it on request.
  const inbox = createShareInbox({ onSubscribe: () => ShareIntentModule.getShareIntent('') });
  ShareIntentModule.addListener('onChange', ({ value }) =>
    inbox.receiveShare({ text: value.text, title: value.meta?.title }),
  );
  return inbox;
}

function createWidget(sharedContainer) {
  const renderWidget = (widgetInfo) => renderGoLinksWidget(sharedContainer, widgetInfo);
  // Android runs this task, even while the app is closed, when a widget is added or resized.
  registerWidgetTaskHandler(async (task) => task.renderWidget(await renderWidget(task.widgetInfo)));
  return { reloadWidget: () => requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget }) };
}

/** On Android the widget and share-in run in the app's own process, and need no scoped token. */
export function createPlatformServices() {
  const sharedContainer = createStorageContainer(AsyncStorage);
  return {
    sharedContainer,
    extensionKeychain: null,
    shareInbox: createIntentInbox(),
    widget: createWidget(sharedContainer),
  };
}
