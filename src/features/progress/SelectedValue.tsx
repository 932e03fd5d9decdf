import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { joinFacts } from '../../i18n/format';

interface SelectedValueProps {
  periodName: string;
  value: string;
  detail?: string;
}

/** The line under a chart, such as "Today · 50% · 3 of 6 done". */
export function SelectedValue({ periodName, value, detail }: SelectedValueProps): ReactElement {
  return (
    <AppText aria-live="polite" variant="label">
      {joinFacts(periodName, value)}
      {detail !== undefined && (
        <AppText variant="detail" color="onSurfaceVariant">
          {` · ${detail}`}
        </AppText>
      )}
    </AppText>
  );
}
