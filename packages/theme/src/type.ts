export type Weight = 'regular' | 'medium' | 'bold';

/** By PostScript name. DM Sans has no tabular digits, so figures are set in Inter. */
export const FONTS: Record<'words' | 'figures', Record<Weight, string>> = {
  words: { regular: 'DMSans-Regular', medium: 'DMSans-Medium', bold: 'DMSans-Bold' },
  figures: { regular: 'Inter-Regular', medium: 'Inter-Regular', bold: 'Inter-Bold' },
};

interface TypeStyle {
  size: number;
  leading: number;
  weight: Weight;
  /** How far the phone's text size may enlarge it. Large type grows less, as in iOS itself. */
  mostScale: number;
}

export const TYPE = {
  clock: { size: 56, leading: 64, weight: 'bold', mostScale: 1.1 },
  figure: { size: 32, leading: 40, weight: 'bold', mostScale: 1.3 },
  title: { size: 24, leading: 30, weight: 'bold', mostScale: 1.3 },
  lead: { size: 22, leading: 31, weight: 'medium', mostScale: 1.6 },
  headline: { size: 20, leading: 26, weight: 'bold', mostScale: 1.7 },
  heading: { size: 17, leading: 23, weight: 'bold', mostScale: 2 },
  body: { size: 15, leading: 21, weight: 'regular', mostScale: 2.4 },
  small: { size: 13, leading: 18, weight: 'regular', mostScale: 2.4 },
  label: { size: 11, leading: 15, weight: 'bold', mostScale: 2.4 },
  caption: { size: 11, leading: 15, weight: 'regular', mostScale: 2.4 },
} as const satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof TYPE;
