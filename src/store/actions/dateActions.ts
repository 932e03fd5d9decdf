import type { IsoDate } from '../../domain/dates/calendar';
import type { AppContext } from '../appContext';

/** Selects the date that the Today tab shows. Null, or today's date, follows midnight. */
export function selectDate({ store }: AppContext, date: IsoDate | null): void {
  store.setState((state) => ({ selectedDate: date === state.now.date ? null : date }));
}
