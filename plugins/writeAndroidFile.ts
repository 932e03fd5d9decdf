import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ExportedConfigWithProps } from 'expo/config-plugins';

/** Writes `contents` to `relativePath` under android/app/src/. Call it from a dangerous mod. */
export function writeAndroidFile(
  { modRequest }: ExportedConfigWithProps,
  relativePath: string,
  contents: string,
): void {
  const filePath = path.join(modRequest.platformProjectRoot, 'app/src', relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, contents);
}
