// The real library turns the widget into the view tree that it hands to Android.
import { ShareIntentModule } from 'expo-share-intent';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { buildWidgetContent } from '../../sharedContainer/buildWidgetContent';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-share-intent', () => ({
  ShareIntentModule: { addListener: jest.fn(), getShareIntent: jest.fn() },
}));

const nativeModule = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

// The library reads both of these when it is imported.
jest.replaceProperty(Platform, 'OS', 'android');
NativeModules.AndroidWidget = nativeModule;
const services = require('../../services/platformServices.android').createPlatformServices();

function buildContent(keywords, settings) {
  const libraryState = {
    linksById: new Map(
      keywords.map((keyword) => [keyword, { id: keyword, keyword, title: 'Page' }]),
    ),
    recentVisits: keywords.map((linkId) => ({
      linkId,
      visitCount: 1,
      lastVisitedAt: '2027-01-01',
    })),
  };
  return buildWidgetContent({ libraryState, settings: { widgetSuggestions: true, ...settings } });
}

async function storeContent(content) {
  if (content) await services.sharedContainer.writeFile('widget.json', JSON.stringify(content));
  else await services.sharedContainer.deleteFile('widget.json');
}

async function drawWidget(content, height = 200) {
  await storeContent(content);
  nativeModule.getWidgetInfo.mockResolvedValue([{ widgetId: 1, width: 350, height }]);
  await services.widget.reloadWidget();
  await jest.runAllTimersAsync();
  return nativeModule.drawWidgetById.mock.lastCall[0];
}

const listProps = (view) => [view.props, ...view.children.flatMap(listProps)];
const listTexts = (view) => listProps(view).flatMap(({ text }) => text ?? []);
const listTapTargets = (view) =>
  listProps(view)
    .filter(({ clickAction }) => clickAction)
    .map((props) => [props.accessibilityLabel, props.clickActionData.uri ?? props.clickAction]);

const CONTROLS = [
  ['Search', 'app://search?q='],
  ['Recent', 'app://filter/recent'],
  ['Favorites', 'app://filter/favorites'],
];

beforeEach(() => nativeModule.drawWidgetById.mockClear());

describe('the Android widget', () => {
  it('links its three controls and three suggestions into the app', async () => {
    const { light } = await drawWidget(buildContent(['a', 'b', 'c', 'd']));

    expect(listTapTargets(light)).toEqual([
      ...CONTROLS,
      ...['a', 'b', 'c'].map((id) => [`Open go/${id}, Page`, `app://open/${id}`]),
    ]);
  });

  it('explains the empty rows while it has fewer than three suggestions', async () => {
    const { light } = await drawWidget(buildContent(['a']));

    expect(listTexts(light)).toContain('Links that you open appear here');
  });

  it('has only the controls when suggestions are off', async () => {
    const { light } = await drawWidget(buildContent(['a'], { widgetSuggestions: false }));

    expect(listTexts(light)).toEqual(['Search', 'Recent', 'Favorites']);
    expect(listTapTargets(light)).toEqual(CONTROLS);
  });

  it('has only the controls when its height is under three rows', async () => {
    const { light } = await drawWidget(buildContent(['a']), 110);

    expect(listTapTargets(light)).toEqual(CONTROLS);
  });

  it('asks to sign in when the container is empty', async () => {
    const { light } = await drawWidget(null);

    expect(listTexts(light)).toEqual(['Hopword', 'Open the app to sign in']);
    expect(listTapTargets(light)).toEqual([['Open the app to sign in', 'OPEN_APP']]);
  });

  it("is drawn for both colour schemes, in the user's accent", async () => {
    const { light, dark } = await drawWidget(buildContent([], { accentId: 'blue' }));

    expect([light, dark].map(({ props }) => props.backgroundColor)).toEqual(['#FFFFFF', '#111111']);
    expect(listProps(dark).map((props) => props.backgroundColor)).toContain('#2E3B82F6');
  });

  it('is drawn by the headless task when it is added while the app is closed', async () => {
    await storeContent(buildContent(['wiki']));
    const runTask = registerTask.mock.lastCall[1]();

    await runTask({
      widgetAction: 'WIDGET_ADDED',
      widgetName: 'GoLinks',
      widgetId: 7,
      height: 200,
    });

    const [{ light }, , widgetId] = nativeModule.drawWidgetById.mock.lastCall;
    expect(widgetId).toBe(7);
    expect(listTexts(light)).toContain('go/wiki');
  });
});

describe('the Android share inbox', () => {
  it('delivers an earlier intent to its first subscriber', () => {
    const [, emitChange] = ShareIntentModule.addListener.mock.lastCall;
    const onShare = jest.fn();

    emitChange({ value: { type: 'text', text: 'https://example.test', meta: { title: 'Page' } } });
    services.shareInbox.subscribe(onShare);

    expect(onShare.mock.calls).toEqual([[{ text: 'https://example.test', title: 'Page' }]]);
  });

  it('requests the launch intent for a new subscriber', () => {
    ShareIntentModule.getShareIntent.mockClear();

    services.shareInbox.subscribe(jest.fn());

    expect(ShareIntentModule.getShareIntent).toHaveBeenCalledTimes(1);
  });
});
