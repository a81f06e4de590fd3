export type Scheme = 'light' | 'dark';
export type Tone = 'primary' | 'neutral' | 'success' | 'warning' | 'danger' | 'info';

interface ToneColors {
  solid: string;
  onSolid: string;
  tint: string;
  /** Readable on the page, on a card and on the tint. */
  text: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  page: string;
  surface: string;
  track: string;
  text: string;
  muted: string;
  border: string;
  /** For the edge of a control, at 3:1. */
  outline: string;
  /** Decoration only: too light to carry text or meaning. */
  softPrimary: string;
  thumb: string;
  pressed: string;
  scrim: string;
}

export const COLORS: Record<Scheme, Colors> = {
  light: {
    page: '#F8F9FB',
    surface: '#FFFFFF',
    track: '#EEF2F5',
    text: '#0F172A',
    muted: '#5A687D',
    border: '#E6ECF0',
    outline: '#8190A5',
    softPrimary: '#7FD9D6',
    thumb: '#FFFFFF',
    pressed: 'rgba(15, 23, 42, 0.1)',
    scrim: 'rgba(15, 23, 42, 0.45)',
    primary: { solid: '#037D7A', onSolid: '#FFFFFF', tint: '#E6F8F7', text: '#037774' },
    neutral: { solid: '#0F172A', onSolid: '#FFFFFF', tint: '#EEF2F5', text: '#0F172A' },
    success: { solid: '#0B835C', onSolid: '#FFFFFF', tint: '#D1FAE5', text: '#047857' },
    warning: { solid: '#9F6607', onSolid: '#FFFFFF', tint: '#FEF3C7', text: '#A34B08' },
    danger: { solid: '#C81E1E', onSolid: '#FFFFFF', tint: '#FEE2E2', text: '#B91C1C' },
    info: { solid: '#5457EB', onSolid: '#FFFFFF', tint: '#E0E7FF', text: '#4338CA' },
  },
  dark: {
    page: '#071316',
    surface: '#0E1C20',
    track: '#172C32',
    text: '#E8F2F2',
    muted: '#94A8AE',
    border: '#1F3338',
    outline: '#5C747A',
    softPrimary: '#0A6B69',
    thumb: '#FFFFFF',
    pressed: 'rgba(148, 168, 174, 0.2)',
    scrim: 'rgba(0, 0, 0, 0.65)',
    primary: { solid: '#04B6B1', onSolid: '#071316', tint: '#0C383A', text: '#2CC9C4' },
    neutral: { solid: '#E8F2F2', onSolid: '#071316', tint: '#172C32', text: '#E8F2F2' },
    success: { solid: '#10B981', onSolid: '#071316', tint: '#0E3831', text: '#6EE7B7' },
    warning: { solid: '#F59E0B', onSolid: '#071316', tint: '#38331C', text: '#FCD34D' },
    danger: { solid: '#F87171', onSolid: '#071316', tint: '#372326', text: '#FCA5A5' },
    info: { solid: '#A5B4FC', onSolid: '#071316', tint: '#1F2B4A', text: '#A5B4FC' },
  },
};
