// Every colour, size and gap of the app.
export * from './collectionStyles';
export * from './palettes';
export * from './ThemeContext';
export * from './tokens';
export { FONT_ASSETS } from './typography';
