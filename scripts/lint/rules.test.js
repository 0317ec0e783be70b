/** A pattern that matches nothing looks just like clean code, so each kind of rule is shown to fire. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { ROOT } from '../shell.js';

// The files are not on disk, so the compiler knows nothing of them.
const eslint = new ESLint({ cwd: ROOT, overrideConfig: typescript.configs.disableTypeChecked });

async function isRestricted(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  assert.ok(!messages.some(({ fatal }) => fatal), `${code} does not parse`);
  return messages.some(({ ruleId }) => /^(imports\/|syntax\/|no-restricted-)/.test(ruleId));
}

const phone = (path) => `apps/mobile/src/${path}`;
const SCREEN = phone('screens/today/Sample.tsx');
const SHARED = 'packages/shared/src/rules/sample.ts';
const SERVICE = 'apps/server/src/services/sample.ts';

/** Code, a file in which it is refused, and one in which it is allowed. */
const CASES = [
  ["import 'node:fs';", SHARED, SERVICE],
  ["import '@fleet-tyres/server';", SHARED],
  ["import '../../../mobile/src/sync';", SERVICE, 'apps/server/test/sample.ts'],
  ["import '@fleet-tyres/server/stand-in';", SCREEN, 'apps/mobile/test/sample.ts'],
  ["import '../db/open';", 'apps/server/src/api/sample.ts', SERVICE],
  ["import '../api/routes';", SERVICE, 'apps/server/src/cli/sample.ts'],
  ["import 'react';", phone('sync/sample.ts'), SCREEN],
  ["import 'expo-crypto';", phone('sync/sample.ts'), phone('device/sample.ts')],
  ["import '../storage/tokens';", phone('components/Sample.tsx'), phone('hooks/sample.ts')],
  ["import { open } from '../../sync/engine';", SCREEN, phone('hooks/today/sample.ts')],
  ["import '@react-native-community/netinfo';", phone('device/sample.ts'), phone('device/network.ts')],
  ["import { useNetInfo } from '@react-native-community/netinfo';", phone('device/network.ts')],
  ["import { Text } from 'react-native';", SCREEN, phone('components/controls/Text.tsx')],
  ["import { TextInput } from 'react-native';", SCREEN, phone('components/controls/Field.tsx')],
  ["import { Alert } from 'react-native';", phone('components/controls/Text.tsx')],
  ["import { dayInZone } from '@fleet-tyres/shared';", SCREEN, SERVICE],
  ["import 'expo-file-system/legacy';", phone('storage/sample.ts')],
  ["import 'expo-location';", SCREEN, phone('device/sample.ts')],
  ['[].toSorted();', SHARED, SERVICE],
  ['Object.groupBy([], String);', SCREEN],
  ['crypto.randomUUID();', phone('device/sample.ts'), phone('device/sample.web.ts')],
  ["fetch('/health');", SCREEN, phone('storage/sample.web.ts')],
  ["parseFloat('1,6');", SCREEN],
  ['z.coerce.number();', SCREEN],
  ["style({ fontWeight: '700' });", SCREEN],
  ["style({ color: '#1677FF' });", SCREEN, phone('theme/sample.ts')],
  ['<ScrollView />;', SCREEN],
  ['<KeyboardAvoidingView />;', SCREEN],
];

for (const [code, refusedIn, allowedIn] of CASES) {
  test(`${code} is refused in ${refusedIn}`, async () => {
    assert.equal(await isRestricted(refusedIn, code), true);
    if (allowedIn) assert.equal(await isRestricted(allowedIn, code), false);
  });
}

test('a screen may import types from the engine, and scroll with taps kept', async () => {
  assert.equal(await isRestricted(SCREEN, "import type { Live } from '../../sync/contract';"), false);
  assert.equal(await isRestricted(SCREEN, '<ScrollView keyboardShouldPersistTaps="handled" />;'), false);
});

test('an import cycle is refused', async () => {
  const filePath = 'packages/shared/src/limits.ts';
  const [{ messages }] = await eslint.lintText("export { idSchema } from './types/common';", { filePath });
  assert.deepEqual(
    messages.map(({ ruleId }) => ruleId),
    ['import/no-cycle'],
  );
});
