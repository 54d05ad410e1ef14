import { buildTheme } from '../sharedContainer/buildTheme';
import { WIDGET_PATH } from '../sharedContainer/paths';
import { GoLinksWidget } from './GoLinksWidget';

/** The name under which app.config.js declares the widget. */
export const WIDGET_NAME = 'GoLinks';

/** Resolves to the light and dark views of widget.json, for a widget of `widgetInfo.height` dp. */
export async function renderGoLinksWidget(sharedContainer, { height }) {
  const content = JSON.parse(await sharedContainer.readFile(WIDGET_PATH));
  const { light, dark } = content?.theme ?? buildTheme();
  return {
    light: <GoLinksWidget content={content} colors={light} height={height} />,
    dark: <GoLinksWidget content={content} colors={dark} height={height} />,
  };
}
