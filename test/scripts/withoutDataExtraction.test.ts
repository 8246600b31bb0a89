import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { compileModsAsync, XML } from 'expo/config-plugins';
import withoutDataExtraction from '@scripts/withoutDataExtraction';

const projectRoot = mkdtempSync(path.join(tmpdir(), 'rimlight-prebuild-'));
afterAll(() => rmSync(projectRoot, { recursive: true }));

test('writes rules that exclude every storage domain from device transfer', async () => {
  const mainDirectory = path.join(projectRoot, 'android/app/src/main');
  mkdirSync(mainDirectory, { recursive: true });
  writeFileSync(
    path.join(mainDirectory, 'AndroidManifest.xml'),
    '<manifest><application android:name=".MainApplication" /></manifest>',
  );

  const config = withoutDataExtraction({ name: 'Rimlight', slug: 'rimlight' });
  await compileModsAsync(config, { projectRoot, platforms: ['android'] });

  const rules = await XML.readXMLAsync({
    path: path.join(mainDirectory, 'res/xml/data_extraction_rules.xml'),
  });
  const expected = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  }));
  expect(rules['data-extraction-rules']['device-transfer']).toEqual([{ exclude: expected }]);
});
