/** Returns `text` starting with `preset` instead of another of `presets`. Typed text is kept. */
export function applyPreset(text: string, preset: string, presets: string[]): string {
  const previousPreset = presets.find((candidate) => text.startsWith(candidate));
  if (previousPreset) return preset + text.slice(previousPreset.length);
  return text.trim() === "" ? preset : `${preset} – ${text}`;
}
