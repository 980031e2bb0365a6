import { verifyBackup } from '../platform/backup/manifest';
import { restoreBackup } from '../platform/backup/restore';
import { SET_A_PROVIDER } from '../platform/installation';
import { OperatorError } from '../platform/operator-error';
import { isDemo, type Settings } from '../platform/settings';
import { openStorage } from '../platform/storage';

export async function restore(
  settings: Settings,
  [file = '']: string[],
): Promise<void> {
  console.log('Checking the backup…');
  const manifest = await verifyBackup(file);
  if (manifest.demo !== isDemo(settings))
    throw new OperatorError(
      manifest.demo
        ? 'This is a backup of a demo, which cannot become real records. Restore it with no sign-in provider set.'
        : `This backup holds real records, so it needs a sign-in provider. ${SET_A_PROVIDER}`,
    );

  console.log(`Restoring the backup of ${manifest.created_at}…`);
  const storage = await openStorage(settings);
  const { records, files } = await restoreBackup(
    file,
    manifest,
    storage,
  ).finally(storage.connection.close);
  console.log(`Restored ${records} records and ${files} files.`);
}
