/** Builds the release JavaScript for both platforms into dist/ and compiles it with hermesc. */
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../dev/paths';
import { exitWithError, runCommand } from './runCommand';

const DEVELOPMENT_FILE_PATTERN = /^(dev|test|e2e|scripts)\/|^src\/.*\.test\.tsx?$/;
const HERMESC_EXECUTABLE = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function checkBundleSources(sourceMapFile: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapFile, 'utf8')) as { sources: string[] };
  const sourceFiles = sources.map(source => path.relative(ROOT_DIRECTORY, source));
  if (!sourceFiles.includes('src/App.tsx')) {
    exitWithError(`${sourceMapFile} does not list src/App.tsx, so its paths cannot be checked.`);
  }
  const developmentFiles = sourceFiles.filter(file => DEVELOPMENT_FILE_PATTERN.test(file));
  if (developmentFiles.length > 0) {
    exitWithError(`The release bundle holds development code:\n${developmentFiles.join('\n')}`);
  }
}

function buildBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dist', platform);
  const bundleFile = path.join(outputDirectory, 'index.js');
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in the Gradle and Xcode builds, hermesc makes minification unnecessary.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  checkBundleSources(sourceMapFile);
  runCommand(HERMESC_EXECUTABLE, ['-O', '-w', '-emit-binary', '-out', bytecodeFile, bundleFile]);
  console.log(`${platform}: ${(statSync(bytecodeFile).size / 1e6).toFixed(2)} MB of bytecode`);
}

buildBundle('android');
buildBundle('ios');
