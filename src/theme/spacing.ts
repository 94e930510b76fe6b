export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, card: 14, monthCard: 16, dialog: 20, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
