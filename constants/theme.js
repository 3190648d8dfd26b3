export const COLORS = {
    background: '#09091A',
    surface: '#13132A',
    raisedSurface: '#23233C',
    tabBar: 'rgba(20, 20, 35, 0.96)',
    backdrop: 'rgba(0, 0, 0, 0.55)',
    fill: 'rgba(255, 255, 255, 0.08)',
    activeFill: 'rgba(255, 255, 255, 0.16)',
    pressedFill: 'rgba(255, 255, 255, 0.24)',
    border: 'rgba(255, 255, 255, 0.08)',
    strongBorder: 'rgba(255, 255, 255, 0.1)',
    text: '#FFFFFF',
    secondaryText: '#9199BA',
    accentText: '#C9A8F0',
    accent: '#8947CA',
    subtleSelectedFill: 'rgba(137, 71, 202, 0.12)',
    selectedFill: 'rgba(137, 71, 202, 0.25)',
    selectedBorder: 'rgba(137, 71, 202, 0.5)',
    link: '#03A9F4',
    inactive: '#767577',
    success: '#26D07C',
    warning: '#FFA726',
    error: '#FF5252',
    errorText: '#FF8A80',
    glow: '#7B2FBE',
    okKey: '#074A78',
};

export const GRADIENTS = {
    key: ['#0066A7', '#007ABD'],
    icon: ['#7B2FBE', '#3981B9', '#44C8CA'],
};

// A status color as an 8% fill with a 27% border.
const createTone = (color) => ({ color, chip: { backgroundColor: `${color}14`, borderColor: `${color}45` } });

export const TONES = {
    info: createTone(COLORS.accentText),
    success: createTone(COLORS.success),
    warning: createTone(COLORS.warning),
    error: createTone(COLORS.error),
    inactive: createTone(COLORS.inactive),
};

export const FONTS = { regular: 'Sora_400Regular', semibold: 'Sora_600SemiBold', bold: 'Sora_700Bold' };

// `maxScale` bounds the system text size: titles are large already, and labels must fit beside fixed-size icons.
export const TEXT_VARIANTS = {
    largeTitle: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 40, maxScale: 1.15 },
    title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, maxScale: 1.4 },
    heading: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24, maxScale: 2 },
    strong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20, maxScale: 2 },
    input: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 21, maxScale: 2 },
    body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21, maxScale: 2 },
    control: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 17, maxScale: 2 },
    caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16, maxScale: 2 },
    iconLabel: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16, maxScale: 1.2 },
    keyLabel: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, maxScale: 1.2 },
};

export const SPACING = { tiny: 4, small: 8, medium: 12, large: 16, gutter: 20, section: 24 };
export const RADII = { badge: 8, button: 14, card: 18, banner: 20, sheet: 24, pill: 999 };
export const OPACITY = { pressed: 0.6, disabled: 0.32 };

export const SIZES = {
    target: 44,
    rowIcon: 20,
    keyIcon: 22,
    tabBarHeight: 62,
    sidebarWidth: 80,
    contentWidth: 640,
    remoteWidth: 520,
    dialogWidth: 420,
    tabletShortSide: 768,
    glowHeight: 190,
};

export const MOTION = { fadeDurationMs: 180, sheetDurationMs: 220 };

export const CARD_STYLE = {
    backgroundColor: COLORS.surface,
    borderColor: COLORS.border,
    borderRadius: RADII.card,
    borderWidth: 1,
};

export const SELECTED_CARD_STYLE = { backgroundColor: COLORS.subtleSelectedFill, borderColor: COLORS.selectedBorder };
