// The values of the theme setting.

export const THEME_PREFERENCES = ['system', 'light', 'dark'];
