import { SvgWidget } from 'react-native-android-widget';

const ICON_SIZE = 18;
const SHAPES = {
  search: '<circle cx="10" cy="10" r="6.5"/><path d="M15 15l6 6"/>',
  recent: '<circle cx="12" cy="12" r="9"/><path d="M12 7v5l3.5 2"/>',
  favorites:
    '<path d="M12 3l2.8 5.9 6.4.8-4.7 4.5 1.2 6.3-5.7-3.1-5.7 3.1 1.2-6.3-4.7-4.5 6.4-.8z"/>',
};

export function WidgetIcon({ name, color }) {
  const stroke = `stroke="${color}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><g fill="none" ${stroke}>${SHAPES[name]}</g></svg>`;
  return <SvgWidget svg={svg} style={{ width: ICON_SIZE, height: ICON_SIZE }} />;
}
