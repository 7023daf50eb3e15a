import { INITIAL_STATE } from '@/app/store/state';
import { VOICE_PHRASES } from '@/app/voice/voiceText';
import { createWidgetSnapshot } from '@/app/widgets/createWidgetSnapshot';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';

import { findMatches } from './findMatches';
import { REPOSITORY_ROOT } from './prebuild';

const IOS_MODULE = 'modules/hands-free/ios';
const ANDROID_MODULE = 'modules/hands-free/android/src/main/java/app/napling/handsfree';
const SWIFT_DIRECTORIES = [IOS_MODULE, `${IOS_MODULE}/shared`, 'plugins/ios', 'targets/widget'];

registerDynamicLanguage({ swift });

function readSource(path: string): string {
  return readFileSync(join(REPOSITORY_ROOT, path), 'utf8');
}

/** The parser marks text that it skipped as ERROR, and a token that it had to assume as empty. */
function findSyntaxErrorLines(node: SgNode): number[] {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node.range().start.line + 1] : node.children().flatMap(findSyntaxErrorLines);
}

function convertToSwiftType(type: string): string {
  return type
    .replace('string', 'String')
    .replace(/^\[\w+, \.\.\.(.+)\]$/, '$1')
    .replace(/^(\w+)\[\]$/, '[$1]')
    .replace(' | null', '?');
}

/** Each field as `WidgetEntry.sleepStart: Instant?`. */
function listTypeScriptFields(source: string): string[] {
  const types = parse(Lang.TypeScript, source)
    .root()
    .findAll({ rule: { kind: 'interface_declaration' } });
  return types.flatMap((type) =>
    type.findAll({ rule: { kind: 'property_signature' } }).map((field) => {
      const [name, fieldType = ''] = field.text().split(': ');
      return `${type.field('name')?.text()}.${name}: ${convertToSwiftType(fieldType)}`;
    }),
  );
}

function listSwiftFields(source: string): string[] {
  // The grammar calls a struct a class declaration.
  const types = parse('swift', source)
    .root()
    .findAll({ rule: { kind: 'class_declaration' } });
  return types.flatMap((type) =>
    type
      .findAll({ rule: { kind: 'property_declaration' } })
      .map((field) => `${type.field('name')?.text()}.${field.text().replace('var ', '')}`),
  );
}

describe('the Swift syntax', () => {
  test('is reported as wrong for an unclosed call', () => {
    assert.deepEqual(findSyntaxErrorLines(parse('swift', 'let size = max(1, 2').root()), [1]);
  });

  for (const directory of SWIFT_DIRECTORIES) {
    const fileNames = readdirSync(join(REPOSITORY_ROOT, directory));
    for (const fileName of fileNames.filter((name) => name.endsWith('.swift'))) {
      test(`is valid in ${fileName}`, () => {
        const root = parse('swift', readSource(`${directory}/${fileName}`)).root();
        assert.deepEqual(findSyntaxErrorLines(root), []);
      });
    }
  }
});

describe('TypeScript and the native code', () => {
  test('declare the same fields with the same types', () => {
    const swiftFields = listSwiftFields(readSource(`${IOS_MODULE}/shared/NativeTypes.swift`));
    assert.ok(swiftFields.includes('WidgetSnapshot.entries: [WidgetEntry]'));
    assert.deepEqual(
      swiftFields,
      listTypeScriptFields(readSource('app/services/handsFree/nativeTypes.ts')),
    );
  });

  for (const [interfaceName, modulePath] of Object.entries({
    IosFunctions: `${IOS_MODULE}/HandsFreeModule.swift`,
    AndroidFunctions: `${ANDROID_MODULE}/HandsFreeModule.kt`,
  })) {
    test(`name the same ${interfaceName}`, () => {
      const interfaces = findMatches(
        readSource('app/services/handsFree/nativeModule.ts'),
        new RegExp(`interface (?:SharedFunctions|${interfaceName}) (.+?)\n}`, 'gs'),
      );
      assert.deepEqual(findMatches(interfaces.join(), /^ {2}(\w+)\(/gm), [
        'addListener',
        ...findMatches(readSource(modulePath), /Function\S*\("(\w+)"\)/g),
      ]);
    });
  }

  test('use the same text before a baby is set up', () => {
    const snapshot = createWidgetSnapshot(INITIAL_STATE, { now: 0, clockFormat: '24h' });
    const swiftSource = readSource(`${IOS_MODULE}/shared/WidgetSnapshot+NotSetUp.swift`);
    assert.deepEqual(
      findMatches(swiftSource, /: "(.+?)"/g).sort(),
      findMatches(JSON.stringify(snapshot), /":"(.+?)"/g).sort(),
    );
  });

  for (const phrase of Object.values(VOICE_PHRASES.ios)) {
    test(`both have Siri's phrase "${phrase}"`, () => {
      const swiftPhrase = phrase.replace('Napling', '\\(.applicationName)');
      assert.ok(readSource('plugins/ios/SleepIntents.swift').includes(`"${swiftPhrase}"`));
    });
  }

  for (const phrase of Object.values(VOICE_PHRASES.android)) {
    test(`both have Assistant's phrase "${phrase}"`, () => {
      const features = findMatches(
        readSource('plugins/android/values/shortcut_text.xml'),
        /<item>(.+?)</g,
      );
      assert.ok(features.map((feature) => `Open ${feature} on Napling`).includes(phrase));
    });
  }
});
