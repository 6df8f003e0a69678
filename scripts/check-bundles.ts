// Checks all of a release build that needs no Xcode or Android SDK: autolinking, codegen and the Metro bundles.
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { dependencies } from '../package.json';

const PLATFORMS = ['ios', 'android'] as const;
const FORBIDDEN_SOURCE =
  /^(dev|test-utils|node_modules\/(react-native-web|react-dom))\//;

type PlatformName = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Partial<
    Record<string, { platforms: Record<PlatformName, object | null> }>
  >;
}

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

function runReactNative(args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(join('node_modules', packageName)).some(
    name => name === 'android' || name.endsWith('.podspec'),
  );
}

function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(runReactNative(['config']));
  const packageNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const platform of PLATFORMS) {
    const unlinkedNames = packageNames.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(
        `Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`,
      );
    }
  }
  console.log(
    `Autolinking: ${packageNames.length} libraries on both platforms`,
  );
}

function checkCodegen(platform: PlatformName, outputDirectory: string): void {
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${join(outputDirectory, `codegen-${platform}`)}`,
  ]);
  console.log(`Codegen for ${platform}: done`);
}

function checkBundle(platform: PlatformName, outputDirectory: string): void {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${outputDirectory}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sections }: IndexSourceMap = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sources = sections.flatMap(section => section.map.sources);
  const forbiddenPaths = sources
    .map(source => relative('.', source).replaceAll('\\', '/'))
    .filter(path => FORBIDDEN_SOURCE.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains:\n${forbiddenPaths.join('\n')}`,
    );
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(
    `Bundle for ${platform}: ${sources.length} modules, ${megabytes} MB`,
  );
}

function checkRelease(): void {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'sayso-bundles-'));
  try {
    checkAutolinking();
    for (const platform of PLATFORMS) {
      checkCodegen(platform, outputDirectory);
      checkBundle(platform, outputDirectory);
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

checkRelease();
