import { colors } from './colors';

/** The colors of overlaid chart series. Green is absent, because it marks the best time. */
export const seriesColors = [colors.accent, '#4DB8FF', colors.warning, '#B79CFF', '#FF8AD0'];
