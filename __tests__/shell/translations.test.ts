import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';
import { describe, expect, test } from 'vitest';
import { de } from '../../src/i18n/locales/de';
import { en } from '../../src/i18n/locales/en';

function flatten(tree: object, path = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value] as [string, string]]
      : flatten(value, `${path}${key}.`),
  );
}

const namespaces = Object.keys(en) as (keyof typeof en)[];
const wordsOf = (namespace: object) => flatten({ ...namespace, problems: {} });
const slotsOf = (text: string) =>
  [...new Set(text.match(/{{\w+/g))].filter(slot => slot !== '{{count').sort();

describe.each(namespaces)('%s', namespace => {
  test('has the same keys in English and German, with the same values filled in', () => {
    const shape = (words: object) =>
      Object.fromEntries(
        wordsOf(words).map(([key, text]) => [key, slotsOf(text)]),
      );
    expect(shape(de[namespace])).toEqual(shape(en[namespace]));
  });
});

test('every namespace file is loaded', () => {
  const files = readdirSync('src/i18n/locales/en').filter(file =>
    file.endsWith('.json'),
  );
  expect(files.sort()).toEqual(
    namespaces.map(namespace => `${namespace}.json`).sort(),
  );
});

function sourcesIn(folder: string) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(file => /\.tsx?$/.test(file))
    .map(file => `${folder}/${file}`);
}

function literalsIn(
  file: string,
  wanted: (node: ts.Node) => boolean = () => true,
) {
  const found: string[] = [];
  const visit = (node: ts.Node) => {
    if (ts.isStringLiteralLike(node) && wanted(node)) found.push(node.text);
    ts.forEachChild(node, visit);
  };
  visit(
    ts.createSourceFile(
      file,
      readFileSync(file, 'utf8'),
      ts.ScriptTarget.Latest,
      true,
    ),
  );
  return found;
}

const isSentence = (text: string) => /^[A-Z][a-zA-Z]* \S/.test(text);
const within = (matches: (parent: ts.Node) => boolean) => (node: ts.Node) =>
  ts.findAncestor(node, matches) !== undefined;
const inCallOf = (name: RegExp) =>
  within(
    node =>
      (ts.isCallExpression(node) || ts.isNewExpression(node)) &&
      name.test(node.expression.getText()),
  );

test('every validation sentence has its German', () => {
  const german = Object.values(de).flatMap(namespace =>
    Object.keys((namespace as { problems?: object }).problems ?? {}),
  );
  const notThrown = (node: ts.Node) => !inCallOf(/Error$/)(node);
  const sentences = [
    // The hub's messages and the tables of words are read by no form.
    ...sourcesIn('domain')
      .filter(file => !/words\/|hub/.test(file))
      .flatMap(file => literalsIn(file, notThrown)),
    ...sourcesIn('src/features')
      .filter(file =>
        readFileSync(file, 'utf8').includes("import { z } from 'zod'"),
      )
      .flatMap(file => literalsIn(file, notThrown)),
    ...sourcesIn('backend').flatMap(file =>
      literalsIn(file, inCallOf(/^invalid$/)),
    ),
  ].filter(isSentence);

  expect(sentences).toContain('A PIN has 4 to 8 digits');
  expect(
    [...new Set(sentences)].filter(sentence => !german.includes(sentence)),
  ).toEqual([]);
});

test('every key that the app names in full exists', () => {
  const keysOf = (namespace: string) =>
    wordsOf(en[namespace as keyof typeof en]).map(([key]) =>
      key.replace(/_(one|other)$/, ''),
    );
  const everyKey = namespaces.flatMap(keysOf);
  const missing = sourcesIn('src').flatMap(file => {
    const used = [
      ...readFileSync(file, 'utf8').matchAll(/useTranslation\('(\w+)'\)/g),
    ].map(match => match[1]!);
    // A helper that is handed `t` can be called from any namespace.
    const own =
      used.length > 0 ? [...used, 'common'].flatMap(keysOf) : everyKey;
    const isKey = (node: ts.Node) => {
      const argument = ts.isConditionalExpression(node.parent)
        ? node.parent
        : node;
      const call = argument.parent;
      return (
        ts.isCallExpression(call) &&
        call.expression.getText() === 't' &&
        call.arguments[0] === argument
      );
    };
    return literalsIn(file, isKey)
      .filter(key => {
        const [namespace, rest] = key.split(':');
        return !(rest ? keysOf(namespace!).includes(rest) : own.includes(key));
      })
      .map(key => `${file}: ${key}`);
  });
  expect(missing).toEqual([]);
});
