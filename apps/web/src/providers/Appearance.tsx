import { LoadingOutlined } from '@ant-design/icons';
import { PALETTES, t, type Palette } from '@fleet-tyres/shared';
import { App, ConfigProvider, theme, type ThemeConfig } from 'antd';
import british from 'antd/es/locale/en_GB';
import 'dayjs/locale/en-gb';
import { useSyncExternalStore, type ReactNode } from 'react';

const darkQuery = matchMedia('(prefers-color-scheme: dark)');

// A thumb needs more room than a pointer, and iOS zooms in on a field whose text is under 16 px.
const SIZES = matchMedia('(pointer: coarse)').matches
  ? { fontSize: 16, controlHeight: 44 }
  : { fontSize: 15, controlHeight: 36 };

const HAS_MOTION = !matchMedia('(prefers-reduced-motion: reduce)').matches;

function watchScheme(listener: () => void): () => void {
  darkQuery.addEventListener('change', listener);
  return () => darkQuery.removeEventListener('change', listener);
}

function themeOf(scheme: keyof typeof PALETTES): ThemeConfig {
  const { page, card, line, words, quietWords, onInk, brand, good, caution, danger } = PALETTES[scheme];
  // Laid over the derived colours, many of which miss a contrast of 4.5.
  const colours = {
    colorBgLayout: page,
    colorBgContainer: card,
    colorBgElevated: card,
    colorBorder: line,
    colorText: words,
    colorTextSecondary: quietWords,
    colorTextTertiary: quietWords,
    colorPrimary: brand.ink,
    colorPrimaryHover: brand.ink,
    colorPrimaryBg: brand.tint,
    colorPrimaryBorder: brand.ink,
    colorLink: brand.ink,
    colorLinkHover: brand.ink,
    colorInfo: brand.ink,
    colorSuccess: good.ink,
    colorWarning: caution.ink,
    colorError: danger.ink,
    colorErrorHover: danger.ink,
  };
  const base = scheme === 'dark' ? theme.darkAlgorithm : theme.defaultAlgorithm;
  return {
    algorithm: (seed) => ({ ...base(seed), ...colours }),
    token: {
      fontFamily: 'Nunito, system-ui, sans-serif',
      ...SIZES,
      motion: HAS_MOTION,
      fontWeightStrong: 700,
      borderRadius: 8,
      borderRadiusLG: 12,
      colorTextPlaceholder: quietWords,
    },
    components: {
      Button: { primaryColor: onInk, dangerColor: onInk, fontWeight: 600, primaryShadow: 'none' },
      DatePicker: { colorTextLightSolid: onInk, cellWidth: 32, withoutTimeCellHeight: 52 },
      Form: { itemMarginBottom: 18, labelHeight: 24, verticalLabelPadding: '0 0 4px' },
    },
  };
}

/** `--card`, `--danger-ink` and so on, for the style sheets. */
function variablesOf(palette: Palette): string {
  const lines = Object.entries(palette).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [`--${name}:${value}`]
      : Object.entries(value).map(([use, colour]) => `--${name}-${use}:${colour}`),
  );
  return `:root{${lines.join(';')}}`;
}

const THEMES = { light: themeOf('light'), dark: themeOf('dark') };

// The stock spinner leaves when its transition ends. If a request fails within a frame or two there is no
// transition, so the spinner stays for good, and "loading" stays in the button's name.
const BUTTONS = { loadingIcon: <LoadingOutlined aria-hidden /> };

export function Appearance({ children }: { children: ReactNode }): ReactNode {
  const scheme = useSyncExternalStore(watchScheme, () => (darkQuery.matches ? 'dark' : 'light'));
  return (
    <ConfigProvider
      theme={THEMES[scheme]}
      locale={british}
      button={BUTTONS}
      wave={{ disabled: !HAS_MOTION }}
      renderEmpty={() => t('portal.noOptions')}
    >
      <style>{variablesOf(PALETTES[scheme])}</style>
      <App>{children}</App>
    </ConfigProvider>
  );
}
