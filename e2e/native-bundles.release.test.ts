import fs from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { temporaryFolder } from '../server/src/testing/test-server';
import { expo } from './support/expo';

const SERVER_URL = 'https://shifts.example.test';

test.each(['ios', 'android'])(
  'the %s bundle exports, with phone modules and no web twins',
  async (platform) => {
    const scratch = temporaryFolder();
    onTestFinished(() => fs.rmSync(scratch, { recursive: true }));
    const folder = path.join(scratch, 'export');
    // Hermes' compiler has no build for Linux on Arm.
    const bytecode =
      process.platform === 'linux' && process.arch === 'arm64'
        ? ['--no-bytecode']
        : [];
    await expo(
      [
        'export',
        '--platform',
        platform,
        '--source-maps',
        '--output-dir',
        folder,
        ...bytecode,
      ],
      {
        EXPO_PUBLIC_SERVER_URL: SERVER_URL,
        // An empty cache, since Metro's keeps the server address of an earlier export.
        TMPDIR: scratch,
      },
    );

    const read = (file: string) =>
      fs.readFileSync(path.join(folder, file), 'latin1');
    const { bundle, assets } = JSON.parse(read('metadata.json')).fileMetadata[
      platform
    ];
    const sources: string[] = JSON.parse(read(`${bundle}.map`)).sources;
    expect(read(bundle).includes(SERVER_URL)).toBe(true);
    expect(sources.some((file) => file.includes('expo-secure-store'))).toBe(
      true,
    );
    expect(
      sources.filter((file) =>
        /\.web\.tsx?$|node_modules\/(zod|react-native-web|idb-keyval)\//.test(
          file,
        ),
      ),
    ).toEqual([]);
    expect(assets.filter(({ ext }: any) => ext === 'ttf')).toHaveLength(1);
  },
);
