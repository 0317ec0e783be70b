/** The product's colours, for the app, the portal and printouts. */

export interface Hue {
  /** For shapes, such as a tyre on the diagram. */
  shape: string;
  /** For text and filled buttons. It keeps 4.5:1 against the card, the page and the tint. */
  ink: string;
  tint: string;
}

export type Tone = 'brand' | 'good' | 'caution' | 'serious' | 'danger' | 'neutral';

export interface Palette extends Record<Tone, Hue> {
  page: string;
  card: string;
  line: string;
  words: string;
  quietWords: string;
  /** Text on any hue's `ink`. */
  onInk: string;
}

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    page: '#f5f5f5',
    card: '#ffffff',
    line: '#d9d9d9',
    words: '#262626',
    quietWords: '#595959',
    onInk: '#ffffff',
    brand: { shape: '#1677ff', ink: '#0958d9', tint: '#e6f4ff' },
    good: { shape: '#52c41a', ink: '#237804', tint: '#f6ffed' },
    caution: { shape: '#faad14', ink: '#874d00', tint: '#fffbe6' },
    serious: { shape: '#fa8c16', ink: '#ad4e00', tint: '#fff7e6' },
    danger: { shape: '#f5222d', ink: '#cf1322', tint: '#fff1f0' },
    neutral: { shape: '#8c8c8c', ink: '#595959', tint: '#f0f0f0' },
  },
  dark: {
    page: '#000000',
    card: '#1f1f1f',
    line: '#434343',
    words: '#ffffff',
    quietWords: '#a6a6a6',
    onInk: '#000000',
    brand: { shape: '#177ddc', ink: '#3c9ae8', tint: '#111d2c' },
    good: { shape: '#49aa19', ink: '#6abe39', tint: '#162312' },
    caution: { shape: '#d89614', ink: '#e8b339', tint: '#2b2111' },
    serious: { shape: '#d87a16', ink: '#f3b765', tint: '#2b1d11' },
    danger: { shape: '#d32029', ink: '#f37370', tint: '#2a1215' },
    neutral: { shape: '#737373', ink: '#a6a6a6', tint: '#2b2b2b' },
  },
};

/** The tone of each severity, and of each state of a reading, defect or schedule. */
export const TONE_OF = {
  ok: 'good',
  advisory: 'caution',
  fail: 'danger',
  low: 'good',
  medium: 'caution',
  high: 'serious',
  critical: 'danger',
  open: 'brand',
  acknowledged: 'caution',
  resolved: 'good',
  rejected: 'neutral',
  overdue: 'danger',
  done: 'good',
  missed: 'serious',
  cancelled: 'neutral',
} as const satisfies Record<string, Tone>;
