// As on a phone, the layout direction is read at start and a change needs a restart.
import { getLanguageDirection, resolveLanguage } from '@aftersip/mobile/src/i18n/languages';
import { showDialog } from './dialogs';

const DIRECTION_KEY = 'layoutDirection';

export function createBrowserSystem(system) {
  const systemDirection = getLanguageDirection(resolveLanguage('system', system.getLocales()));
  const direction = localStorage.getItem(DIRECTION_KEY) ?? systemDirection;
  document.documentElement.dir = direction;

  return {
    ...system,
    getLayoutDirection: () => direction,
    setLayoutDirection: (nextDirection) => localStorage.setItem(DIRECTION_KEY, nextDirection),

    setColorScheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },

    openAppSettings: () =>
      showDialog({
        title: 'System settings',
        message: 'A phone opens its settings for Aftersip here.',
        buttons: [{ id: 'close', text: 'Close' }],
      }),
  };
}
