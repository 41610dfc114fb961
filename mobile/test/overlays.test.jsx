import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Modal, Platform } from 'react-native';
import { translate } from '@/locales';
import { currentPath, renderApp } from './support/app';
import { serverForFile } from './support/server';

const server = serverForFile();

test('a question leaves iOS its one modal, which the consent page may need', async () => {
  await renderApp(await server.seeker(), '/settings');
  fireEvent.press(await screen.findByText(translate('settings.signOut')));
  await screen.findByText(translate('settings.signOutQuestion'));
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);

  fireEvent.press(screen.getByText(translate('kit.cancel')));
  expect(screen.queryByText(translate('settings.signOutQuestion'))).toBeNull();
});

const onAndroid = Platform.OS === 'android' ? test : test.skip;

onAndroid('the back button goes one step back in company setup', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const field = (name) => screen.findByLabelText(translate(`hiring.company.${name}`));
  await renderApp(await server.signIn('13700000002', { role: 'employer' }), '/hr/company-form');
  fireEvent.changeText(await field('name'), '上海晨光仓储有限公司');
  fireEvent.changeText(await field('creditCode'), '91310000MA1FL0001X');
  fireEvent.changeText(await field('contactRole'), '店长');
  fireEvent.press(screen.getByText(translate('hiring.next')));
  await screen.findByText(translate('hiring.licence.camera'));

  const [, newestListener] = listen.mock.lastCall;
  act(() => void newestListener());
  expect((await field('name')).props.value).toBe('上海晨光仓储有限公司');
  expect(currentPath()).toBe('/hr/company-form');
});
