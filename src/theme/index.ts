export * from './breakpoints';
export * from './categoryStyles';
export * from './ThemeProvider';
export * from './tokens';
export * from './useAppFonts';
