import { Platform } from 'react-native';

// VoiceOver has no trait for these two roles.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
export const MENU_ITEM_ROLE = Platform.OS === 'ios' ? 'button' : 'menuitem';
