export const colors = {
  primary: "#CD0100",
  primaryDark: "#8F0100",
  onPrimary: "#FFFFFF",
  star: "#FFDF00",
  text: "#1F1F1F",
  secondaryText: "#666666",
  background: "#F9F9F9",
  card: "#FFFFFF",
  divider: "#E5E5E5",
  outline: "#D6D6D6",
  inputBorder: "#8F8F8F",
  skeleton: "#E9E9E9",
  banner: "#333333",
  photoPlaceholder: "#D5DDE5",
  backdrop: "rgba(0, 0, 0, 0.45)",
  black: "#000000",
} as const;

/** Each `color` has a contrast of at least 4.5:1 on its `tint` and on white. */
export const tones = {
  primary: { color: colors.primary, tint: "#FDECEC" },
  success: { color: "#1B7A38", tint: "#E7F5EB" },
  warning: { color: "#9A5200", tint: "#FFF3DF" },
  info: { color: "#1565C0", tint: "#E8F1FC" },
  neutral: { color: "#555555", tint: "#EFEFEF" },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { control: 8, card: 12, pointsCard: 18, sheet: 20, round: 999 } as const;

export const sizes = { touchTarget: 48, control: 52, header: 58 } as const;

export const shadows = {
  card: "0 1px 4px rgba(0, 0, 0, 0.1)",
  floating: "0 4px 10px rgba(205, 1, 0, 0.35)",
} as const;

/** Line heights of about 1.5 leave room for the vowel signs of Indic scripts. */
export const typography = {
  display: { fontSize: 28, lineHeight: 40, fontWeight: "700" },
  headline: { fontSize: 24, lineHeight: 34, fontWeight: "700" },
  title: { fontSize: 20, lineHeight: 30, fontWeight: "700" },
  heading: { fontSize: 16, lineHeight: 24, fontWeight: "700" },
  emphasis: { fontSize: 16, lineHeight: 24, fontWeight: "500" },
  body: { fontSize: 16, lineHeight: 24, fontWeight: "400" },
  label: { fontSize: 14, lineHeight: 21, fontWeight: "500" },
  caption: { fontSize: 14, lineHeight: 21, fontWeight: "400", color: colors.secondaryText },
  small: { fontSize: 12, lineHeight: 18, fontWeight: "400", color: colors.secondaryText },
} as const;
