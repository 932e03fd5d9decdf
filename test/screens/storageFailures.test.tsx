import { fireEvent, screen } from '@testing-library/react-native';

import { MAIN_KEY } from '../../src/storage/storageKeys';
import {
  advanceTime,
  getRow,
  launchApp,
  press,
  pressButton,
  renderApp,
  restartApp,
  setForeground,
} from '../drivers/renderApp';
import { listStoredCompletionDates, readStoredDocument } from '../drivers/storedDocument';
import { buildCompletions, buildRepeatingTask } from '../factories/plannerFactories';
import { createFakeDevice } from '../fakes/fakeDevice';

const RUN = buildRepeatingTask();
const DATA = { tasks: [RUN, buildRepeatingTask({ title: 'Read' })] };

function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

/** The first launch leaves a daily recovery copy. */
async function launchWithMainValue(value) {
  const device = await renderApp({ data: DATA });
  device.keyValueStore.values.set(MAIN_KEY, value);
  await restartApp(device, '2027-03-18 09:00');
  return device;
}

test('a completion is stored if the app is backgrounded and killed at once', async () => {
  const device = await renderApp({ data: DATA });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Read' }));
  await advanceTime(0);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Morning run' }));
  await setForeground(device, false);
  screen.unmount();

  expect(listStoredCompletionDates(device)).toHaveLength(2);
});

test('after one failed read nothing is written, and "Try again" loads everything', async () => {
  const device = createFakeDevice({ data: DATA });
  const storedValues = new Map(device.keyValueStore.values);
  device.keyValueStore.setFailure(({ key }) => key === MAIN_KEY);
  await launchApp(device);
  device.keyValueStore.setFailure(null);
  await setForeground(device, false);
  expect(device.keyValueStore.values).toEqual(storedValues);

  await pressButton('Try again');

  expect(screen.getByText('0 of 2 done')).toBeOnTheScreen();
});

describe('with unreadable data', () => {
  test('the error screen replaces the splash screen', async () => {
    const device = createFakeDevice();
    device.keyValueStore.values.set(MAIN_KEY, '{"tasks": [');

    await launchApp(device);

    expect(queryHeading('Your data could not be read')).toBeOnTheScreen();
    expect(device.state.isSplashVisible).toBe(false);
  });

  test('"Try again" reports another failure', async () => {
    await launchWithMainValue('{"tasks": [');

    await pressButton('Try again');

    expect(screen.getByRole('alert')).toHaveTextContent('Your data still could not be read.');
  });

  test('the last good copy can be restored', async () => {
    await launchWithMainValue('{"tasks": [');

    await pressButton('Restore the last good copy, 17 March 2027');
    await pressButton('Restore');

    expect(getRow('Morning run')).toBeOnTheScreen();
  });

  test('"Save the data as a file" exports the stored text', async () => {
    const device = await launchWithMainValue('{"tasks": [');

    await pressButton('Save the data as a file');

    expect(JSON.parse(device.fileExchange.savedFiles[0].text).rawValues[MAIN_KEY]).toBe(
      '{"tasks": [',
    );
  });

  test('"Reset data" empties the app after confirmation', async () => {
    await launchWithMainValue('{"tasks": [');

    await pressButton('Reset data');
    await pressButton('Reset');

    expect(queryHeading('A fresh day')).toBeOnTheScreen();
  });
});

test('data of a newer version asks for an update and offers no restore', async () => {
  await launchWithMainValue('{"settings": {"schemaVersion": 2}}');

  expect(queryHeading('Update Dayrung')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Restore/ })).toBeNull();
});

test('a failed write shows "Changes not saved" until the next write stores both changes', async () => {
  const device = await renderApp({ data: DATA });
  device.keyValueStore.setFailure(({ method }) => method === 'setItem');

  await press('checkbox', 'Read');
  expect(screen.getByText('Changes not saved')).toBeOnTheScreen();
  expect(readStoredDocument(device)).toMatchObject({ tasks: DATA.tasks, completions: [] });

  device.keyValueStore.setFailure(null);
  await press('checkbox', 'Morning run');
  expect(screen.queryByText('Changes not saved')).toBeNull();
  expect(listStoredCompletionDates(device)).toHaveLength(2);
});

describe('with a completion that names a missing task', () => {
  const completions = buildCompletions(buildRepeatingTask({ title: 'Missing' }), ['2027-03-16']);

  test('everything else loads, and the user is told', async () => {
    await renderApp({ data: { tasks: [RUN], completions } });

    expect(getRow('Morning run')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/1 entry is damaged/);
  });

  test('the dismissed notice stays hidden after a restart', async () => {
    const device = await renderApp({ data: { tasks: [RUN], completions } });

    await pressButton('Dismiss');
    await restartApp(device);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
