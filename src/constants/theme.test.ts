import { colors, tones } from "./theme";

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([
  [colors.secondaryText, colors.background],
  ...Object.values(tones).flatMap(({ color, tint }) => [
    [color, tint],
    [color, colors.background],
    [colors.secondaryText, tint],
  ]),
])("text in %s on %s has a contrast of at least 4.5", (textColor, backgroundColor) => {
  const contrast = (getLuminance(backgroundColor) + 0.05) / (getLuminance(textColor) + 0.05);
  expect(contrast).toBeGreaterThanOrEqual(4.5);
});
