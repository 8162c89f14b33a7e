export * from './colors';
export * from './ThemeContext';
export * from './tokens';
export * from './typography';
