// The Swift in mobile/targets/ uses the same paths.
export const LINKS_PATH = 'links.json';
export const WIDGET_PATH = 'widget.json';
export const SHARE_PATH = 'share.json';
export const DRAFTS_PATH = 'drafts';
