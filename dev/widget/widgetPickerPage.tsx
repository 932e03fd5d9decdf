// The page that scripts/generateImages.ts captures as the image in Android's widget picker.
import type { JSX } from 'react';
import { AppRegistry } from 'react-native';

import type { WidgetSnapshot } from '../../src/domain/widget/widgetSnapshot';
import { WidgetPreview } from './WidgetPreview';

const SAMPLE_SNAPSHOT: WidgetSnapshot = {
  date: '2027-03-17',
  items: [
    { title: 'Morning run', time: '07:00', done: true, color: 'green', kind: 'repeating' },
    { title: 'Meditate', time: '07:45', done: true, color: 'purple', kind: 'repeating' },
    { title: 'Deep work', time: '10:00', done: false, color: 'blue', kind: 'repeating' },
    { title: 'Lunch walk', time: '12:30', done: false, color: 'lime', kind: 'repeating' },
    { title: 'Read 20 pages', time: '21:30', done: false, color: 'pink', kind: 'repeating' },
    { title: 'Return library books', time: null, done: false, color: 'orange', kind: 'oneTime' },
  ],
  moreCount: 0,
  completedCount: 2,
};

function WidgetPickerPage(): JSX.Element {
  return (
    <WidgetPreview
      date={SAMPLE_SNAPSHOT.date}
      snapshot={SAMPLE_SNAPSHOT}
      colorScheme="dark"
      width={window.innerWidth}
      height={window.innerHeight}
    />
  );
}

AppRegistry.registerComponent('WidgetPickerPage', () => WidgetPickerPage);
AppRegistry.runApplication('WidgetPickerPage', { rootTag: document.getElementById('root') });
