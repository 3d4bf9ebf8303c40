import Bugsnag from '@bugsnag/expo';

import { createCrashReporter } from '../../services/device/crashReporter';

const mockSendEvent = jest.fn();

// The real client builds each report. Only its delivery and its global hooks are replaced.
jest.mock('@bugsnag/delivery-expo', () => () => ({ sendEvent: mockSendEvent }));
jest.mock('@bugsnag/plugin-react-native-global-error-handler', () => () => ({ load() {} }));
jest.mock('@bugsnag/plugin-react-native-unhandled-rejection', () => ({ load() {} }));
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem() {} }));

function captureReport(reporter, error) {
  return new Promise((resolve) => {
    mockSendEvent.mockImplementationOnce(({ events }) => {
      resolve(JSON.parse(JSON.stringify(events[0])));
    });
    reporter.reportError(error);
  });
}

it('does not start Bugsnag without a key', () => {
  const start = jest.spyOn(Bugsnag, 'start');

  createCrashReporter(undefined).reportError(new Error('Render failure'));

  expect(start).not.toHaveBeenCalled();
  expect(mockSendEvent).not.toHaveBeenCalled();
});

describe('with a key', () => {
  let reporter;

  beforeAll(() => {
    jest.spyOn(console, 'debug').mockImplementation(() => {});
    reporter = createCrashReporter('0123456789abcdef0123456789abcdef');
  });

  it('sends the error and the user id', async () => {
    reporter.setUserId('user-1');

    const report = await captureReport(reporter, new Error('Render failure'));

    expect(report.exceptions[0].message).toBe('Render failure');
    expect(report.user).toEqual({ id: 'user-1' });
  });

  it('sends no message body from breadcrumbs, metadata or properties of the error', async () => {
    const body = 'See you at the tryout';
    Bugsnag.leaveBreadcrumb(body);
    Bugsnag.addMetadata('request', { body });

    const report = await captureReport(reporter, Object.assign(new Error('Failure'), { body }));

    expect(JSON.stringify(report)).not.toContain(body);
  });

  it('identifies no device, even while signed out', async () => {
    reporter.setUserId(null);

    const report = await captureReport(reporter, new Error('Render failure'));

    expect(report.device).toEqual({});
    expect(report.user).toEqual({});
  });
});
