import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { draftsTable } from '@/database/drafts';
import { outboxTable } from '@/database/outbox';
import { createPhone } from '@/test/phoneFixture';
import { renderSignedInApp } from '@/test/renderApp';

it('stores a sent text in the outbox before it deletes the draft', async () => {
  await renderSignedInApp(await createPhone());
  fireEvent.press(await screen.findByText('Bob'));
  fireEvent.changeText(await screen.findByLabelText('Message'), 'hello');
  const saveEntries = jest.spyOn(outboxTable, 'saveValues');
  const deleteDrafts = jest.spyOn(draftsTable, 'deleteValues');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  await waitFor(() => expect(deleteDrafts).toHaveBeenCalled());
  expect(saveEntries.mock.invocationCallOrder[0]).toBeLessThan(deleteDrafts.mock.invocationCallOrder[0] ?? 0);
});
