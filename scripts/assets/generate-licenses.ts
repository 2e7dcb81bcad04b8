import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

interface LockEntry {
  readonly license?: string;
  readonly dependencies?: Record<string, string>;
}

// Expo and React Native list their build tools as dependencies, but no bundle contains them.
const BUILD_TOOL_PATTERN =
  /^(@types\/|@babel\/(?!runtime)|babel-|metro(?!-runtime)|jest|@jest\/|@testing-library\/|@expo\/(cli|config|fingerprint|image-utils|local-build|metro$|metro-config|prebuild-config)|@react-native\/(codegen|community-cli-plugin|gradle-plugin))/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Returns the lock file paths of the root's production dependencies, transitively, by name. */
function listProductionPackages(entries: Record<string, LockEntry>): Map<string, string> {
  function resolvePath(parentPath: string, name: string): string {
    const path = `${parentPath}/node_modules/${name}`;
    if (path in entries) return path;
    const ancestorEnd = parentPath.lastIndexOf('/node_modules/');
    return ancestorEnd < 0
      ? `node_modules/${name}`
      : resolvePath(parentPath.slice(0, ancestorEnd), name);
  }

  const pathsByName = new Map<string, string>();
  const paths = new Set(['']);
  for (const parentPath of paths) {
    for (const name of Object.keys(entries[parentPath]?.dependencies ?? {})) {
      const path = resolvePath(parentPath, name);
      if (BUILD_TOOL_PATTERN.test(name) || !existsSync(path)) continue;
      paths.add(path);
      if (!pathsByName.has(name)) pathsByName.set(name, path);
    }
  }
  return pathsByName;
}

function readLicenseText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map(({ name }) => readFileSync(join(directory, name), 'utf8'))
    .flatMap((text) => text.trim().split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

/** Writes the notices that Settings shows. Paragraphs are unwrapped for narrow screens. */
export function generateLicenses(): void {
  const entries: Record<string, LockEntry> = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  ).packages;
  const notices = [...listProductionPackages(entries)].sort().map(([name, path]) => {
    const license = entries[path]?.license ?? 'See notice';
    return {
      name,
      license,
      text: readLicenseText(path) || `Distributed under the ${license} licence.`,
      url: `https://www.npmjs.com/package/${name}`,
    };
  });
  writeFileSync('assets/generated/licenses.json', JSON.stringify({ notices }));
}
