// Exports the production entry point, then checks its contents and its size on Android.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './projectRoot';
import { createTemporaryDirectory, runExpo } from './runExpo';

const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 4;
const MAX_TOTAL_MB = 4.75;
const EMBEDDED_ASSET_DIRECTORIES = ['assets/fonts', 'assets/sounds'];
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|e2e|bench)\//;
// The Linux build of the Hermes compiler runs on x86-64 only.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

type PlatformName = 'android' | 'ios';

interface ExportMetadata {
  fileMetadata: Record<PlatformName, { bundle: string; assets: { path: string }[] }>;
}

const outputDirectory = createTemporaryDirectory();

function readExportedJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function checkSources(platform: PlatformName, bundlePath: string): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundlePath}.map`);
  const relativePaths = sources.map((source) => source.replace(/^\//, ''));
  const developmentPaths = relativePaths.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (!relativePaths.includes('index.ts')) {
    reportFailure(`The ${platform} source map does not list index.ts relative to the project.`);
  } else if (developmentPaths.length > 0) {
    reportFailure(`The ${platform} bundle contains ${developmentPaths.join(', ')}.`);
  } else {
    console.log(`The ${platform} bundle has ${sources.length} sources and no development code.`);
  }
}

function checkSize(label: string, filePaths: string[], maxSizeMb: number): void {
  const byteCount = filePaths.reduce((total, filePath) => total + statSync(filePath).size, 0);
  const sizeMb = byteCount / BYTES_PER_MB;
  console.log(`${label}: ${sizeMb.toFixed(3)} MB (limit ${maxSizeMb} MB)`);
  if (sizeMb > maxSizeMb) reportFailure(`${label} exceeds ${maxSizeMb} MB.`);
}

/** Config plugins embed these files, so the export does not list them. */
function listEmbeddedAssets(): string[] {
  return EMBEDDED_ASSET_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(PROJECT_ROOT, directory))
      .filter((fileName) => /\.(ttf|wav)$/.test(fileName))
      .map((fileName) => path.join(PROJECT_ROOT, directory, fileName)),
  );
}

runExpo(PROJECT_ROOT, [
  'export',
  '--platform=android',
  '--platform=ios',
  `--output-dir=${outputDirectory}`,
  '--source-maps',
  ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
]);

const { android, ios } = readExportedJson<ExportMetadata>('metadata.json').fileMetadata;
checkSources('android', android.bundle);
checkSources('ios', ios.bundle);

if (CAN_COMPILE_BYTECODE) {
  const bytecodePath = path.join(outputDirectory, android.bundle);
  const assetPaths = android.assets.map((asset) => path.join(outputDirectory, asset.path));
  checkSize('Android bytecode', [bytecodePath], MAX_BYTECODE_MB);
  checkSize(
    'Android bytecode with images, fonts and sounds',
    [bytecodePath, ...assetPaths, ...listEmbeddedAssets()],
    MAX_TOTAL_MB,
  );
} else {
  console.warn(`Sizes were not checked: hermesc does not run on Linux ${process.arch}.`);
}
