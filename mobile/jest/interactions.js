import { act, fireEvent, screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../test/fakeApi';
import { MENU_ITEM_ROLE, TAB_ROLE } from '../utils/accessibilityRoles';

const FRAME_MS = 17;
const SHEET_ANIMATION_MS = 400;
const TOUCH_EVENT = { nativeEvent: { pageX: 200, pageY: 400 } };

/** Runs the fake timers for `durationMs`, and renders what that and any pending request changes. */
export async function advanceTime(durationMs = FRAME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects of that render start more requests.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Runs something outside the App, such as another user's write, and renders its effects. */
export async function runExternally(action) {
  let result;
  await act(async () => {
    result = await action();
  });
  await advanceTime();
  return result;
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }), TOUCH_EVENT);
  await advanceTime();
}

export const pressButton = (name) => pressControl('button', name);
export const selectTab = (name) => pressControl(TAB_ROLE, name);
export const selectOption = (name) => pressControl('radio', name);

/** `valuesByLabel` maps the label of each field to its new text. */
export async function fillFields(valuesByLabel) {
  for (const [label, text] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceTime();
}

export async function pressReturnKey(label) {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime();
}

/** A sheet animates in only after its parts are measured, which no test renderer does. */
export async function finishSheetOpening() {
  await advanceTime();
  const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, width: 375, height: 400 } } };
  const isMeasured = (node) => typeof node.type === 'string' && node.props.onLayout;
  await runExternally(() =>
    screen.root.findAll(isMeasured).forEach((node) => node.props.onLayout(layoutEvent)),
  );
  const hasContentSize = (node) => typeof node.type === 'string' && node.props.onContentSizeChange;
  await runExternally(() =>
    screen.root.findAll(hasContentSize).forEach((node) => node.props.onContentSizeChange(375, 300)),
  );
  await advanceTime(SHEET_ANIMATION_MS);
}

export const finishSheetClosing = () => advanceTime(SHEET_ANIMATION_MS);

export async function selectMenuItem(name) {
  await pressControl(MENU_ITEM_ROLE, name);
  await finishSheetClosing();
}

const getRowName = (keyword) => new RegExp(`^Open go/${keyword},`);

export const getLinkRow = (keyword) => screen.getByRole('button', { name: getRowName(keyword) });
export const pressLinkRow = (keyword) => pressButton(getRowName(keyword));

export function getListedKeywords() {
  // FlashList recycles rows, so their order in the tree is not their order on the screen.
  const getIndex = (node) => node.props.index ?? getIndex(node.parent);
  return screen
    .queryAllByTestId('link-row')
    .sort((first, second) => getIndex(first) - getIndex(second))
    .map((row) => /go\/([^,]+)/.exec(row.props.accessibilityLabel)[1]);
}

export function getMenuLabels() {
  return screen.queryAllByTestId('menu-item').map((item) => item.props.accessibilityLabel);
}

export async function openLinkMenu(keyword) {
  fireEvent(getLinkRow(keyword), 'longPress');
  await finishSheetOpening();
}

/** Runs one of a row's accessibility actions: 'details', 'edit', 'pin' and so on. */
export async function runRowAction(keyword, actionName) {
  fireEvent(getLinkRow(keyword), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

export async function searchFor(query) {
  if (!screen.queryByRole('searchbox')) await pressButton('Search go links');
  await fillFields({ 'Search go links': query });
}

export async function submitSignIn({ email }, password = TEST_PASSWORD) {
  await fillFields({ Email: email, Password: password });
  await pressButton('Sign in');
}

export function sendDeepLink(services, url) {
  return runExternally(() => services.deepLinks.listeners.forEach((onUrl) => onUrl(url)));
}

/** `eventName` is 'onForeground' or 'onBackground'. */
export function sendLifecycleEvent(services, eventName) {
  return runExternally(() =>
    services.lifecycle.listeners.forEach((listener) => listener[eventName]?.()),
  );
}

export function pressBackButton(services) {
  return runExternally(() => [...services.backButton.listeners].at(-1)());
}

export function setAirplaneMode({ server, services }, isOn) {
  return runExternally(() => {
    server.setOffline(isOn);
    services.network.listeners.forEach((onChange) => onChange());
  });
}
