import { printToFileAsync } from 'expo-print';
import { Linking } from 'react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices.js';
import { createDeviceServices } from '../createDeviceServices.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('../../../test/fakes/createFakeStorage.js').createFakeStorage(),
);
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-clipboard', () => {
  let text = '';
  return { getStringAsync: async () => text, setStringAsync: async (value) => (text = value) };
});

const services = createDeviceServices({ apiUrl: 'https://api.example.com' });

function listMethodNames(serviceMap) {
  return Object.entries(serviceMap).flatMap(([serviceName, service]) =>
    Object.keys(service)
      .filter((key) => typeof service[key] === 'function')
      .map((key) => `${serviceName}.${key}`),
  );
}

test('every faked service has a real adapter', () => {
  expect(Object.keys(services)).toEqual(expect.arrayContaining(Object.keys(createFakeServices())));
});

test('every method of a real adapter has a fake', () => {
  expect(listMethodNames(createFakeServices())).toEqual(
    expect.arrayContaining(listMethodNames(services)),
  );
});

test.each([
  ['getProduct', null],
  ['buy', { status: 'unavailable' }],
  ['restore', { status: 'unavailable' }],
])('billing.%s resolves with %j', async (methodName, expectedResult) => {
  expect(await services.billing[methodName]()).toEqual(expectedResult);
});

test('the clipboard returns the copied text', async () => {
  await services.clipboard.copyText('https://api.example.com/calendar.ics');

  expect(await services.clipboard.readText()).toBe('https://api.example.com/calendar.ics');
});

test('createPdf prints the HTML on A4 and returns the URI', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/5b1d.pdf' });

  expect(await services.pdfPrinter.createPdf('<p>Paid</p>')).toBe('file:///cache/5b1d.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>Paid</p>', width: 595, height: 842 });
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  await expect(services.links.openUrl('tel:+447700900123')).rejects.toThrow('Unable to open URL');
});
