/** Exports the production bundles, and fails if one holds a development module or is too large. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 5_500_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|e2e|benchmarks|__tests__)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function exportBundles(outputDirectory: string): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory],
    {
      env: { API_BASE_URL: 'https://api.example.com', ...process.env },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function listProblems(bundlePath: string): string[] {
  const { size } = statSync(bundlePath);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const modulePaths = sources.map((source) => source.replace(process.cwd(), ''));
  console.log(
    `${path.basename(path.dirname(bundlePath))}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`,
  );
  return [
    ...(size > MAX_BUNDLE_BYTES
      ? [`${size} bytes exceed MAX_BUNDLE_BYTES (${MAX_BUNDLE_BYTES})`]
      : []),
    ...modulePaths
      .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
      .map((modulePath) => `the development module ${modulePath} is bundled`),
  ];
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'minoribi-bundles-'));
try {
  exportBundles(outputDirectory);
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  for (const platform of PLATFORMS) {
    for (const problem of listProblems(path.join(outputDirectory, fileMetadata[platform].bundle))) {
      console.error(`${platform}: ${problem}`);
      process.exitCode = 1;
    }
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
