import {SourceMap} from 'node:module';
import {relative, resolve, sep} from 'node:path';
import ts from 'typescript';

const TOOLING = /^(dev|test|bench)\/|\.test\.[^/]+$/;

/** What neither Hermes nor React Native 0.86 provides, though Node and Chromium do. */
const LACKING = new RegExp(
  [
    /\b(?:TextDecoder|structuredClone(?=\()|FinalizationRegistry|(?:Readable|Writable|Transform|Decompression)Stream)\b/,
    /\bIntl\.(?!Collator|NumberFormat|DateTimeFormat|getCanonicalLocales)\w+/,
    /\b(?:AbortSignal\.(?:timeout|any|abort)|(?:Object|Map)\.groupBy|Array\.fromAsync|URL\.(?:canParse|parse))\b/,
    /\bcrypto\.(?:getRandomValues|randomUUID|subtle)\b/,
    /(?<=\.)(?:toSorted|formatToParts|formatRange|throwIfAborted)\b/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

/** Uses in packages that have been read: each is guarded, polyfilled or never reached. */
const HARMLESS = {
  // Reached only with a query's `timeout` option.
  '@reduxjs/toolkit': ['AbortSignal.abort'],
  '@scure/base': ['TextDecoder'],
  fflate: ['TextDecoder'],
  'get-intrinsic': ['FinalizationRegistry'],
  // The last two are reached only by a string that names those formats.
  i18next: [
    'Intl.PluralRules',
    'Intl.Locale',
    'Intl.ListFormat',
    'Intl.RelativeTimeFormat',
  ],
  'intl-pluralrules': ['Intl.PluralRules'],
  'react-hook-form': ['crypto.randomUUID'],
  'react-native': ['structuredClone'],
  'readable-stream': ['AbortSignal.any'],
  zod: ['URL.canParse'],
};

const packageOf = (path: string) =>
  path.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1];

/** False inside a comment or a string. */
const startsName = (node: ts.Node, file: ts.SourceFile, at: number): boolean =>
  ts.isIdentifier(node)
    ? node.getStart(file) === at
    : !!node.forEachChild(
        child =>
          child.pos <= at && at < child.end && startsName(child, file, at),
      );

/** What is wrong with a release bundle, given its source map. */
export const findFaults = (code: string, map, root: string): string[] => {
  const pathOf = (source: string) =>
    relative(root, resolve(root, source)).replaceAll(sep, '/');
  const faults = new Set<string>(
    map.sources
      .map(pathOf)
      .filter(path => TOOLING.test(path))
      .map(path => `${path} must not ship`),
  );
  const origins = new SourceMap(map);
  const file = ts.createSourceFile('bundle.js', code, ts.ScriptTarget.Latest);
  const uses = [...code.matchAll(LACKING)].filter(({index}) =>
    startsName(file, file, index),
  );
  for (const {0: name, index} of uses) {
    const {line, character} = file.getLineAndCharacterOfPosition(index);
    const {originalSource = 'unknown', originalLine = 0} = origins.findEntry(
      line,
      character,
    );
    const path = pathOf(originalSource);
    if (!HARMLESS[packageOf(path)]?.includes(name)) {
      faults.add(
        `${path}:${originalLine + 1} uses ${name}, which Hermes lacks`,
      );
    }
  }
  return [...faults];
};
