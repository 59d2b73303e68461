import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAppearanceStore } from '@/services/appearance';
import { createPhone, type Phone } from '@/test/phoneFixture';
import { renderSignedInApp } from '@/test/renderApp';
import { THEMES } from '@/theme/theme';

async function openSetting(phone: Phone, name: RegExp) {
  await renderSignedInApp(phone);
  fireEvent.press(await screen.findByRole('tab', { name: /Me$/ }));
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('applies the dark appearance at once', async () => {
  await openSetting(await createPhone(), /Appearance/);

  fireEvent.press(await screen.findByRole('radio', { name: /Dark/ }));

  await waitFor(() => expect(screen.getByText('Light')).toHaveStyle({ color: THEMES.dark.colors['text-primary'] }));
});

it('restores the appearance on the next start', async () => {
  const { adapters } = await createPhone();
  createAppearanceStore(adapters).getState().setMode('dark');

  const restoredStore = createAppearanceStore(adapters);

  await waitFor(() => expect(restoredStore.getState().mode).toBe('dark'));
});

it('rolls back a privacy setting that the server refuses', async () => {
  const phone = await createPhone();
  const refusals: (() => void)[] = [];
  phone.server.router.patch('/account', (_request, response) => {
    refusals.push(() => response.status(503).json({ code: 'server_busy', message: '' }));
  });
  await openSetting(phone, /Privacy/);
  fireEvent.press(await screen.findByRole('switch', { name: 'Read receipts' }));
  await screen.findByRole('switch', { name: 'Read receipts', checked: false });
  await waitFor(() => expect(refusals).toHaveLength(1));

  refusals[0]?.();

  expect(await screen.findByRole('switch', { name: 'Read receipts', checked: true })).toBeOnTheScreen();
});
