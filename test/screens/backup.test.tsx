import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_FILE_BYTES } from '../../src/domain/fileFormat';
import { toDocument } from '../../src/storage/document';
import { MAIN_KEY, SEGMENT_KEY_PREFIX } from '../../src/storage/storageKeys';
import {
  advanceTime,
  getActiveScope,
  pressButton,
  queryRow,
  renderApp,
  restartApp,
} from '../drivers/renderApp';
import { openSettings, pickBackup, restoreBackup } from '../drivers/settingsScreen';
import { buildLoopZip } from '../factories/loopFactories';
import {
  buildCompletions,
  buildData,
  buildFocusSession,
  buildRepeatingTask,
  buildTodo,
} from '../factories/plannerFactories';

const RUN = buildRepeatingTask();
const CURRENT_DATA = { tasks: [RUN], completions: buildCompletions(RUN, ['2026-11-05']) };
const YOGA = buildRepeatingTask({ title: 'Yoga' });
const BACKUP_DOCUMENT = toDocument(
  buildData({
    tasks: [YOGA, buildTodo(), buildTodo({ title: 'Post', completedAt: '2027-03-02T09:00:00Z' })],
    completions: buildCompletions(YOGA, ['2026-12-30', '2027-03-01', '2027-03-02']),
    focusSessions: [buildFocusSession(), buildFocusSession({ id: 'break', phase: 'short' })],
  }),
);
const BACKUP_TEXT = JSON.stringify(BACKUP_DOCUMENT);

async function listTodayTitles() {
  await pressButton('Back');
  return [RUN.title, YOGA.title].filter((title) => queryRow(title) !== null);
}

describe('backup', () => {
  test('saves a dated file that includes months that were not loaded', async () => {
    const device = await renderApp({ data: CURRENT_DATA });
    await restartApp(device);
    await pressButton('Settings');

    await pressButton(/^Back up to a file/);

    const [file] = device.fileExchange.savedFiles;
    expect(file.name).toBe('dayrung-backup-2027-03-17.json');
    expect(JSON.parse(file.text)).toMatchObject(toDocument(buildData(CURRENT_DATA)));
  });

  test('shows the date of the last backup after a restart', async () => {
    const device = await openSettings({ data: CURRENT_DATA });
    await pressButton(/^Back up to a file/);

    await restartApp(device, '2027-03-20 09:00');
    await pressButton('Settings');

    expect(screen.getByText('Last backup: Wed 17 Mar')).toBeOnTheScreen();
  });

  test('a failed backup is reported and has no date', async () => {
    const device = await openSettings({ data: CURRENT_DATA });
    jest.spyOn(device.fileExchange, 'saveFile').mockRejectedValue(new Error('The disk is full.'));

    await pressButton(/^Back up to a file/);

    expect(screen.getByText('The backup was not made')).toBeOnTheScreen();
    await pressButton('OK');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  test('names an unreadable month in the file and on screen', async () => {
    const device = await renderApp({ data: CURRENT_DATA });
    device.keyValueStore.setFailure(({ key }) => key?.startsWith(SEGMENT_KEY_PREFIX) ?? false);
    await restartApp(device);
    await pressButton('Settings');

    await pressButton(/^Back up to a file/);

    expect(JSON.parse(device.fileExchange.savedFiles[0].text).unreadableMonths).toEqual([
      '2026-11',
    ]);
    expect(screen.getByText(/could not read your history for November 2026/)).toBeOnTheScreen();
  });

  test('shows its progress before the work starts', async () => {
    const device = await openSettings({ data: CURRENT_DATA });

    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: /^Back up to a file/ })),
    );

    expect(screen.getByRole('progressbar', { name: 'Preparing your backup' })).toBeOnTheScreen();
    expect(device.fileExchange.savedFiles).toEqual([]);
    await advanceTime();
  });

  test('closes its dialog before the share sheet opens', async () => {
    const device = await openSettings({ data: CURRENT_DATA });
    jest.spyOn(device.fileExchange, 'saveFile').mockReturnValue(new Promise(() => {}));

    await pressButton(/^Back up to a file/);

    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  test('ignores a second press while the share sheet opens', async () => {
    const device = await openSettings({ data: CURRENT_DATA });
    jest.spyOn(device.fileExchange, 'saveFile').mockReturnValue(new Promise(() => {}));
    await pressButton(/^Back up to a file/);

    await pressButton(/^Back up to a file/);

    expect(device.fileExchange.saveFile).toHaveBeenCalledTimes(1);
  });

  test('the shared copy is deleted at the next launch', async () => {
    const device = await openSettings({ data: CURRENT_DATA });
    await pressButton(/^Back up to a file/);

    await restartApp(device);

    expect(device.fileExchange.hasSharedCopy).toBe(false);
  });
});

describe('restore', () => {
  test.each([
    'Routines, 1',
    'To-dos, 2',
    'Completions, 3',
    'Focus sessions, 1',
    'History, 30 Dec 2026 – 17 Mar 2027',
  ])('the preview shows "%s"', async (name) => {
    await pickBackup(await openSettings({ data: CURRENT_DATA }), BACKUP_TEXT);

    expect(screen.getByLabelText(name)).toBeOnTheScreen();
  });

  test('the preview names unreadable records and months', async () => {
    const damage = { skips: [{ date: 'never' }], unreadableMonths: ['2026-10'] };

    await pickBackup(
      await openSettings({ data: CURRENT_DATA }),
      JSON.stringify({ ...BACKUP_DOCUMENT, ...damage }),
    );

    expect(getActiveScope().getByRole('alert')).toHaveTextContent(/1 entry .* October 2026/);
  });

  test('cancelling the picker shows nothing', async () => {
    await openSettings({ data: CURRENT_DATA });

    await pressButton('Restore from a backup');

    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  test('cancelling the preview keeps the current data', async () => {
    await pickBackup(await openSettings({ data: CURRENT_DATA }), BACKUP_TEXT);

    await pressButton('Cancel');

    expect(await listTodayTitles()).toEqual(['Morning run']);
  });

  test('confirming replaces the data', async () => {
    await restoreBackup(await openSettings({ data: CURRENT_DATA }), BACKUP_TEXT);

    expect(await listTodayTitles()).toEqual(['Yoga']);
  });

  test('a running restore cannot be closed', async () => {
    const device = await openSettings({ data: CURRENT_DATA });
    await pickBackup(device, BACKUP_TEXT);
    jest.spyOn(device.keyValueStore, 'setItem').mockReturnValue(new Promise(() => {}));

    await pressButton('Restore');

    expect(screen.getByRole('progressbar', { name: 'Restoring your data' })).toBeOnTheScreen();
    expect(getActiveScope().queryByRole('button')).toBeNull();
  });

  test('a failed write is reported and keeps the current data', async () => {
    const device = await openSettings({ data: CURRENT_DATA });
    await pickBackup(device, BACKUP_TEXT);
    device.keyValueStore.setFailure(({ method, key }) => method === 'setItem' && key === MAIN_KEY);

    await pressButton('Restore');

    expect(screen.getByText('Nothing was restored')).toBeOnTheScreen();
    await pressButton('OK');
    expect(await listTodayTitles()).toEqual(['Morning run']);
  });

  test.each([
    ['a truncated file', BACKUP_TEXT.slice(0, 200), /cut short or damaged/],
    ['an empty file', '', /is empty/],
    ['an unrelated file', '{"recipes":[]}', /not a Dayrung backup/],
    ['a newer version', '{"settings":{"schemaVersion":2}}', /Update the app/],
    ['a Loop export', buildLoopZip([{ name: 'Swim' }]), /Import from Loop/],
    ['a rescue file', '{"rawValues":{}}', /from the error screen/],
  ])('refuses %s with its cause and writes nothing', async (_kind, content, expectedCause) => {
    const device = await openSettings({ data: CURRENT_DATA });
    const storedValues = new Map(device.keyValueStore.values);

    await pickBackup(device, content);

    expect(getActiveScope().getByText(expectedCause)).toBeOnTheScreen();
    expect(device.keyValueStore.values).toEqual(storedValues);
  });

  test('refuses an oversized file unread, and releases it', async () => {
    const { fileExchange } = await openSettings({ data: CURRENT_DATA });
    const readBytes = jest.fn();
    fileExchange.setPickedFile('', { sizeBytes: MAX_FILE_BYTES + 1, readBytes });

    await pressButton('Restore from a backup');

    expect(screen.getByText(/larger than 50 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
    expect(fileExchange.hasPickedCopy).toBe(false);
  });

  test('reports a file that cannot be opened', async () => {
    const { fileExchange } = await openSettings({ data: CURRENT_DATA });
    fileExchange.setPickedFile('', { readBytes: () => Promise.reject(new Error('Offline.')) });

    await pressButton('Restore from a backup');

    expect(screen.getByText(/could not open the file/)).toBeOnTheScreen();
  });
});

describe('replaced data', () => {
  test('is not offered before a restore', async () => {
    await openSettings({ data: CURRENT_DATA });

    expect(screen.queryByRole('button', { name: /^Bring back replaced data/ })).toBeNull();
  });

  test('shows the time of the restore', async () => {
    await restoreBackup(await openSettings({ data: CURRENT_DATA }), BACKUP_TEXT);

    expect(screen.getByText('As it was on Wed 17 Mar at 10:06')).toBeOnTheScreen();
  });

  test('can be restored after a restart', async () => {
    const device = await openSettings({ data: CURRENT_DATA });
    await restoreBackup(device, BACKUP_TEXT);
    await restartApp(device);
    await pressButton('Settings');

    await pressButton(/^Bring back replaced data/);
    await pressButton('Bring back');
    await pressButton('OK');

    expect(await listTodayTitles()).toEqual(['Morning run']);
  });
});
