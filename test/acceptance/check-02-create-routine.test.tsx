import { setDuration, setStartTime, setWeekdays, startNewTask } from '../drivers/editorScreen';
import {
  getRow,
  openTab,
  pressButton,
  queryRow,
  renderApp,
  restartApp,
} from '../drivers/renderApp';

test('check 2: a Mon/Wed/Fri routine appears in Repeating, and on Today on a Monday', async () => {
  const device = await renderApp({ now: '2027-03-07 10:00' });

  await startNewTask('Morning run');
  await setWeekdays(['Monday', 'Wednesday', 'Friday']);
  await setStartTime('07:00');
  await setDuration('30');
  await pressButton('Save');

  expect(queryRow('Morning run')).toBeNull();
  await openTab('Repeating');
  expect(getRow('Morning run')).toHaveTextContent(/Mon, Wed, Fri · 07:00/);
  await restartApp(device, '2027-03-08 06:00');
  expect(getRow('Morning run')).toHaveTextContent(/07:00–07:30/);
});
