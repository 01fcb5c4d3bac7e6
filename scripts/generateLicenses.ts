/** Writes assets/licenses.json from the installed packages. Run it after changing dependencies. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const OUTPUT_PATH = 'assets/licenses.json';

/** Dependencies of runtime packages that only run on the build machine. */
const BUILD_TOOL_PATTERN =
  /^(@babel\/(?!runtime$)|babel-|@types\/|@expo\/(cli|config|devtools|fingerprint|image-utils|local-build|log-box|metro|plist|env|schema|prebuild|require)|@react-native\/(babel|codegen|community-cli|gradle|metro)|expo-modules-autolinking|metro-(?!runtime$)|hermes-|jest-|(firebase|glob|yargs|commander|react-devtools-core|ws)$)/;
const COPYRIGHT_LINE_PATTERN = /^[ \t]*(?:Copyright (?:\(c\)|©|\d{4})|©).*$/gim;

interface Manifest {
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as Manifest;
}

function resolvePackageDirectory(name: string, importerDirectory: string): string {
  const directory = join(importerDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  if (importerDirectory === '.') throw new Error(`Package ${name} is not installed; run npm ci.`);
  return resolvePackageDirectory(name, dirname(importerDirectory));
}

/** Maps each package that the app depends on at runtime to its directory. */
function collectPackages(
  directory: string,
  directoryByName = new Map<string, string>(),
): Map<string, string> {
  for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
    if (directoryByName.has(name) || BUILD_TOOL_PATTERN.test(name)) continue;
    const packageDirectory = resolvePackageDirectory(name, directory);
    directoryByName.set(name, packageDirectory);
    collectPackages(packageDirectory, directoryByName);
  }
  return directoryByName;
}

/** Joins a package's licence files, with hard-wrapped lines unwrapped for a narrow screen. */
function readLicense(directory: string): { copyright: string; text: string } {
  const content = readdirSync(directory)
    .filter((fileName) => /^(licen[sc]e|notice)/i.test(fileName))
    .sort()
    .map((fileName) => readFileSync(join(directory, fileName), 'utf8'))
    .join('\n\n');
  return {
    copyright: (content.match(COPYRIGHT_LINE_PATTERN) ?? []).map((line) => line.trim()).join('\n'),
    text: content
      .replace(COPYRIGHT_LINE_PATTERN, '')
      .split(/\n\s*\n/)
      .map((paragraph) =>
        paragraph
          .replace(/[-=]{8,}/g, '')
          .replace(/\s+/g, ' ')
          .trim(),
      )
      .filter((paragraph) => paragraph !== '')
      .join('\n\n'),
  };
}

const licenses = [...collectPackages('.')]
  .sort(([firstName], [secondName]) => (firstName < secondName ? -1 : 1))
  .map(([name, directory]) => ({
    name,
    license: readManifest(directory).license ?? '',
    ...readLicense(directory),
  }));
// Most packages share a text, so each distinct one is stored once.
const texts = [...new Set(licenses.map(({ text }) => text))];
const packages = licenses.map(({ text, ...details }) => ({
  ...details,
  textIndex: texts.indexOf(text),
}));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
console.log(
  `Wrote ${packages.length} packages and ${texts.length} licence texts to ${OUTPUT_PATH}.`,
);
