import { screen } from '@testing-library/react-native';

import { listDates } from '../../src/domain/dates/calendar';
import { toDocument } from '../../src/storage/document';
import {
  openTab,
  openTask,
  press,
  pressButton,
  renderApp,
  runRowAction,
} from '../drivers/renderApp';
import { restoreBackup } from '../drivers/settingsScreen';
import { buildCompletions, buildData, buildRepeatingTask } from '../factories/plannerFactories';

const RUN = buildRepeatingTask({ startTime: '18:00', reminderEnabled: true });
const DATA = { tasks: [RUN], completions: buildCompletions(RUN, listDates('2027-03-13', 4)) };

const INITIAL_OUTPUTS = {
  streak: 'Morning run, current streak 4, best 4',
  bars: ['Tue 16 Mar: 100%', 'Wed 17 Mar: 0%'],
  nextReminderAt: '2027-03-17T18:00:00.000Z',
  widgetItems: [{ title: 'Morning run', done: false }],
};

async function captureOutputs(device) {
  await openTab('Progress');
  const getLabel = (element) => element.props.accessibilityLabel;
  const [nextReminder] = await device.notifier.listPending();
  return {
    streak: getLabel(screen.getByLabelText(/current streak/)),
    bars: screen.getAllByLabelText(/^(Tue 16|Wed 17) Mar: (\d+%|Nothing due)/).map(getLabel),
    nextReminderAt: nextReminder.fireAt,
    widgetItems: device.widgetUpdater
      .getSnapshot('2027-03-17')
      .items.map(({ title, done }) => ({ title, done })),
  };
}

describe('streaks, charts, reminders and the widget agree', () => {
  test('after a skip', async () => {
    const device = await renderApp({ data: DATA });

    await runRowAction('Morning run', 'Skip');

    expect(await captureOutputs(device)).toEqual({
      ...INITIAL_OUTPUTS,
      bars: ['Tue 16 Mar: 100%', 'Wed 17 Mar: Nothing due'],
      nextReminderAt: '2027-03-18T18:00:00.000Z',
      widgetItems: [],
    });
  });

  test('after corrections', async () => {
    const device = await renderApp({ data: DATA });

    await openTask('Morning run');
    await pressButton('Tue 16 Mar: Done');
    await press('radio', 'Missed');
    await pressButton('Wed 17 Mar: Not done yet');
    await press('radio', 'Done');
    await pressButton('Back');

    expect(await captureOutputs(device)).toEqual({
      streak: 'Morning run, current streak 1, best 3',
      bars: ['Tue 16 Mar: 0%', 'Wed 17 Mar: 100%'],
      nextReminderAt: '2027-03-18T18:00:00.000Z',
      widgetItems: [{ title: 'Morning run', done: true }],
    });
  });

  test('after an undone deletion', async () => {
    const device = await renderApp({ data: DATA });

    await openTab('Repeating');
    await runRowAction('Morning run', 'Delete');
    await pressButton('Delete');
    await pressButton('Undo');

    expect(await captureOutputs(device)).toEqual(INITIAL_OUTPUTS);
  });

  test('after a restore over other data', async () => {
    const device = await renderApp({
      data: { tasks: [{ ...RUN, id: 'other', title: 'Swim', startTime: '11:00' }] },
    });
    await pressButton('Settings');
    await restoreBackup(device, JSON.stringify(toDocument(buildData(DATA))));
    await pressButton('Back');

    expect(await captureOutputs(device)).toEqual(INITIAL_OUTPUTS);
  });
});
