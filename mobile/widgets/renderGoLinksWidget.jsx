import { buildTheme } from '../sharedContainer/buildTheme';
import { WIDGET_PATH } from '../sharedContainer/paths';
import { GoLinksWidget } from './GoLinksWidget';

/** The name under which app.config.js declares the widget. */
export const WIDGET_NAME = 'GoLinks';

/** Resolves to the light and dark views of widget.json, at `size.width` by `size.height` dp. */
export async function renderGoLinksWidget(sharedContainer, size) {
  const content = JSON.parse(await sharedContainer.readFile(WIDGET_PATH));
  const { light, dark } = content?.theme ?? buildTheme();
  return {
    light: <GoLinksWidget content={content} colors={light} size={size} />,
    dark: <GoLinksWidget content={content} colors={dark} size={size} />,
  };
}
