import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import * as v from 'valibot';

import { MAX_BACKUP_MB } from '@/domain/backup/backup-format';

/** Libraries or the Expo template declare these, so the manifest must remove them explicitly. */
const BLOCKED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];
const ALLOWED_PERMISSION = 'android.permission.VIBRATE';
const EXTRACTION_RULES_PATH = 'plugins/data-extraction-rules.xml';

const xmlElementSchema = v.object({ $: v.record(v.string(), v.string()) });

const nativeConfigSchema = v.object({
  android: v.object({
    manifest: v.object({
      manifest: v.object({
        'uses-permission': v.array(xmlElementSchema),
        application: v.tuple([xmlElementSchema]),
      }),
    }),
    gradleProperties: v.array(v.record(v.string(), v.string())),
  }),
  ios: v.object({ infoPlist: v.record(v.string(), v.unknown()) }),
});

type NativeConfig = v.InferOutput<typeof nativeConfigSchema>;
type Check = [description: string, hasPassed: boolean];

/** Runs the config plugins in memory, with the environment that a build from this shell gets. */
function introspectNativeConfig(): NativeConfig {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const outputSchema = v.object({ _internal: v.object({ modResults: nativeConfigSchema }) });
  return v.parse(outputSchema, JSON.parse(json))._internal.modResults;
}

function checkPermissions({ android }: NativeConfig): Check[] {
  const permissions = android.manifest.manifest['uses-permission'].map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isRemoved: attributes['tools:node'] === 'remove',
  }));
  return [
    ...BLOCKED_PERMISSIONS.map((blockedName): Check => [
      `${blockedName} is removed`,
      permissions.some(({ name, isRemoved }) => name === blockedName && isRemoved),
    ]),
    [
      `No permission other than ${ALLOWED_PERMISSION} is requested`,
      permissions.every(({ name, isRemoved }) => isRemoved || name === ALLOWED_PERMISSION),
    ],
  ];
}

function checkSystemBackups({ android, ios }: NativeConfig): Check[] {
  const [{ $: application }] = android.manifest.manifest.application;
  // Introspection skips the step that copies this file, so its source is checked.
  const extractionRules = readFileSync(EXTRACTION_RULES_PATH, 'utf8');
  return [
    ['android:allowBackup is false', application['android:allowBackup'] === 'false'],
    [
      'android:dataExtractionRules names the rules resource',
      application['android:dataExtractionRules'] === '@xml/data_extraction_rules',
    ],
    ...['cloud-backup', 'device-transfer'].map((section): Check => [
      `The ${section} rules exclude the database`,
      new RegExp(`<${section}>.*<exclude domain="database" path="\\." />.*</${section}>`, 's').test(
        extractionRules,
      ),
    ]),
    [
      'iCloud backups exclude AsyncStorage',
      ios.infoPlist.RCTAsyncStorageExcludeFromBackup !== false,
    ],
  ];
}

function checkDatabaseSize({ android }: NativeConfig): Check {
  const property = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  return [
    `The Android database limit is ${MAX_BACKUP_MB} MB`,
    property?.value === String(MAX_BACKUP_MB),
  ];
}

const config = introspectNativeConfig();
const checks = [
  ...checkPermissions(config),
  ...checkSystemBackups(config),
  checkDatabaseSize(config),
];
for (const [description, hasPassed] of checks) {
  console.log(`${hasPassed ? 'PASS' : 'FAIL'} ${description}`);
  if (!hasPassed) process.exitCode = 1;
}
