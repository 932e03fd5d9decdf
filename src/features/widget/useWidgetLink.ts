import { useEffect } from 'react';

import { useRootNavigation } from '../../navigation/routes';
import { selectDate } from '../../store/actions/dateActions';
import { useAppContext } from '../../store/hooks';
import { TODAY_URL } from './widgetConfig';

/** Shows Today when the widget is tapped while the app runs. A cold start opens there anyway. */
export function useWidgetLink(): void {
  const context = useAppContext();
  const navigation = useRootNavigation();

  useEffect(
    () =>
      context.services.systemLinks.addUrlListener((url) => {
        if (url !== TODAY_URL) return;
        selectDate(context, null);
        // An editor with unsaved changes intercepts this and asks first.
        navigation.popTo('Tabs', { screen: 'Today' });
      }),
    [context, navigation],
  );
}
