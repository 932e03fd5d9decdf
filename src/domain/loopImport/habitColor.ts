import { DEFAULT_TASK_COLOR, type TaskColor } from '../tasks/task';

const HEX_COLOR_PATTERN = /^#?([\da-f]{2})([\da-f]{2})([\da-f]{2})$/i;
/** A color whose channels differ by less than this has no usable hue. */
const MIN_CHROMA = 32;

/** In degrees. The hue is the only property that a task color has in both themes. */
const TASK_COLOR_HUES: [TaskColor, number][] = [
  ['orange', 20],
  ['yellow', 44],
  ['lime', 82],
  ['green', 158],
  ['blue', 206],
  ['purple', 254],
  ['pink', 332],
];

function calculateHueDistance(firstHue: number, secondHue: number): number {
  const distance = Math.abs(firstHue - secondHue) % 360;
  return Math.min(distance, 360 - distance);
}

/** Returns the default color if `hexColor` is not `#rrggbb`. */
export function findNearestTaskColor(hexColor: string): TaskColor {
  const match = HEX_COLOR_PATTERN.exec(hexColor);
  if (!match) return DEFAULT_TASK_COLOR;
  const [red = 0, green = 0, blue = 0] = match.slice(1).map((digits) => parseInt(digits, 16));
  if (Math.max(red, green, blue) - Math.min(red, green, blue) < MIN_CHROMA) return 'gray';

  const hue = (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
  const [color] = TASK_COLOR_HUES.reduce((nearest, candidate) =>
    calculateHueDistance(hue, candidate[1]) < calculateHueDistance(hue, nearest[1])
      ? candidate
      : nearest,
  );
  return color;
}
