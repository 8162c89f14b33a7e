import { Platform } from 'react-native';

const MIN_SIDE_PANEL_WINDOW_WIDTH = 760;

export const HIDDEN_PANEL_PATH = '/?panel=hidden';

export function getPanelLayout(): 'side' | 'docked' | 'hidden' {
  if (Platform.OS !== 'web') return 'docked';
  if (new URLSearchParams(window.location.search).get('panel') === 'hidden') return 'hidden';
  return window.innerWidth >= MIN_SIDE_PANEL_WINDOW_WIDTH ? 'side' : 'docked';
}
