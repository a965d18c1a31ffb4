// Builds both release bundles as a phone build does, and checks what is in them.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {findFaults} from './inspect';

const ROOT = join(__dirname, '../..');
const OUT = join(ROOT, '.cache/bundles');

const HERMESC = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}`];

const inPackage = (name: string, path: string) =>
  join(dirname(require.resolve(`${name}/package.json`)), path);

const run = (program: string, args: string[]) =>
  execFileSync(program, args, {
    cwd: ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const megabytes = (file: string) =>
  `${(statSync(file).size / 1e6).toFixed(1)} MB`;

const compile = (bundle: string): string => {
  if (!HERMESC) {
    return 'NOT compiled, since hermesc has no build for this machine';
  }
  const bytecode = `${bundle}.hbc`;
  run(inPackage('hermes-compiler', `hermesc/${HERMESC}`), [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecode}`,
    bundle,
  ]);
  return `${megabytes(bytecode)} of bytecode`;
};

mkdirSync(OUT, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundle = join(OUT, `${platform}.bundle`);
  run(process.execPath, [
    inPackage('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);
  const map = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  console.log(`${platform}: ${map.sources.length} modules, ${compile(bundle)}`);
  for (const fault of findFaults(readFileSync(bundle, 'utf8'), map, ROOT)) {
    console.error(`  ${fault}`);
    process.exitCode = 1;
  }
}
