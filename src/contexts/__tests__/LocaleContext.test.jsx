import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices.js';
import { setSystemTime } from '../../../test/setSystemTime.js';
import { LocaleProvider, useToday } from '../LocaleContext.jsx';
import { ServicesProvider } from '../ServicesContext.jsx';

jest.mock('../../hooks/useRecords.js', () => ({ useSettings: () => ({ currency: 'EUR' }) }));

function renderToday(localTime) {
  setSystemTime(localTime);
  const services = createFakeServices();
  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>
      <LocaleProvider>{children}</LocaleProvider>
    </ServicesProvider>
  );
  return renderHook(useToday, { wrapper }).result;
}

test('today advances at midnight', () => {
  const today = renderToday('2031-06-10T23:59');

  act(() => jest.advanceTimersByTime(60_000));

  expect(today.current).toBe('2031-06-11');
});

test('today advances on a return to the foreground', () => {
  const today = renderToday('2031-06-10T09:00');
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  jest.setSystemTime(new Date('2031-06-14T09:00'));
  act(() => emitAppState('active'));

  expect(today.current).toBe('2031-06-14');
});
