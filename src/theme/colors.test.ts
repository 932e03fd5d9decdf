import { TONES } from '../components/tones';
import { COLOR_SCHEMES } from './colors';

const MIN_CONTRAST = 4.5;

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);
}

function blendTint(tint: string, base: string): number[] {
  const alpha = parseInt(tint.slice(7), 16) / 255;
  const baseChannels = parseChannels(base);
  return parseChannels(tint).map(
    (value, index) => value * alpha + baseChannels[index] * (1 - alpha),
  );
}

function calculateLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(text: string, background: number[]): number {
  const ratio =
    (calculateLuminance(parseChannels(text)) + 0.05) / (calculateLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(Object.entries(COLOR_SCHEMES))('%s scheme', (_name, scheme) => {
  test.each(Object.entries(TONES))(
    '%s text is legible on its tint over each surface',
    (_tone, tone) => {
      const contrasts = [scheme.background, scheme.surface, scheme.surfaceElevated].map((surface) =>
        calculateContrast(scheme[tone.content], blendTint(scheme[tone.fill], surface)),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );

  test('onPrimary is legible on each task color', () => {
    const contrasts = Object.values(scheme.task).map((color) =>
      calculateContrast(scheme.onPrimary, parseChannels(color)),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
