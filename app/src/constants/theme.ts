import type { TextStyle } from "react-native";

export type ColorScheme = "light" | "dark";

/** A semantic colour role. */
export type Tone = "brand" | "success" | "warning" | "danger" | "neutral";

interface ToneColors {
  /** Text and fills on the page or a card. */
  main: string;
  tint: string;
  /** Text and icons on `tint`. */
  onTint: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: {
    page: string;
    card: string;
    fill: string;
    line: string;
    /** The outline of a control, at a contrast of 3 or more on a card. */
    controlLine: string;
    text: string;
    muted: string;
    hint: string;
    scrim: string;
    /** Text on a tone's `main` fill. */
    onMain: string;
    band: string;
    bandButton: string;
    onBand: string;
  };
  tones: Record<Tone, ToneColors>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: "light",
    colors: {
      page: "#F9FAFB",
      card: "#FFFFFF",
      fill: "#F3F4F6",
      line: "#E5E7EB",
      controlLine: "#8B93A1",
      text: "#111827",
      muted: "#4B5563",
      hint: "#6B7280",
      scrim: "rgba(0, 0, 0, 0.5)",
      onMain: "#FFFFFF",
      band: "#2563EB",
      bandButton: "#1E40AF",
      onBand: "#FFFFFF",
    },
    tones: {
      brand: { main: "#2563EB", tint: "#EBF4FF", onTint: "#2563EB" },
      success: { main: "#15803D", tint: "#E7F7EF", onTint: "#15803D" },
      warning: { main: "#B45309", tint: "#FFFAEB", onTint: "#B45309" },
      danger: { main: "#B91C1C", tint: "#FFF2F2", onTint: "#B91C1C" },
      neutral: { main: "#4B5563", tint: "#F3F4F6", onTint: "#4B5563" },
    },
  },
  dark: {
    scheme: "dark",
    colors: {
      page: "#0F172A",
      card: "#1E293B",
      fill: "#334155",
      line: "#334155",
      controlLine: "#64748B",
      text: "#FFFFFF",
      muted: "#CBD5E1",
      hint: "#94A3B8",
      scrim: "rgba(0, 0, 0, 0.7)",
      onMain: "#0F172A",
      band: "#1E3A8A",
      bandButton: "#2563EB",
      onBand: "#FFFFFF",
    },
    tones: {
      brand: { main: "#60A5FA", tint: "#1E3A8A", onTint: "#93C5FD" },
      success: { main: "#4ADE80", tint: "#14532D", onTint: "#4ADE80" },
      warning: { main: "#FBBF24", tint: "#451A03", onTint: "#FBBF24" },
      danger: { main: "#F87171", tint: "#450A0A", onTint: "#F87171" },
      neutral: { main: "#CBD5E1", tint: "#334155", onTint: "#CBD5E1" },
    },
  },
};

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADIUS = { sm: 4, md: 8, lg: 12, xl: 16, pill: 999 } as const;

export const SHADOWS = {
  small: "0 1px 2px rgba(0, 0, 0, 0.08)",
  large: "0 4px 8px rgba(0, 0, 0, 0.15)",
} as const;

export const MIN_TARGET_SIZE = 44;

export const HEADER_HEIGHT = 56;

/** Maximum content widths, gutters included. */
export const CONTENT_WIDTHS = { narrow: 440, regular: 720, wide: 1200 } as const;
export type ContentWidth = keyof typeof CONTENT_WIDTHS;

/** react-native-web's system font stack, for the elements that it does not style: SVG text and <input>. */
export const BROWSER_FONT_FAMILY =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

/** Unbounded scaling of the text in pinned bars would leave no room for the content. */
export const PINNED_TEXT_MAX_SCALE = 1.4;

export const TYPOGRAPHY = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: "700" },
  figure: { fontSize: 30, lineHeight: 36, fontWeight: "700" },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: "700" },
  title: { fontSize: 20, lineHeight: 26, fontWeight: "700" },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22, fontWeight: "400" },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  small: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "400" },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;
