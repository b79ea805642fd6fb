export const DEV_BAR_HEIGHT = 24;
