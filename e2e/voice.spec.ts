import { expect, test } from './support';
import { getMessageField, waitForReply } from './support/chat';
import { holdMicrophone, speakSegment } from './support/voice';

test('an exception spoken after a pause unticks that child', async ({ page, app }) => {
  await app.signIn('priya.nair');

  await holdMicrophone(page);
  await speakSegment(page, 'wet nappy for everyone');
  await speakSegment(page, 'except Leo');
  await page.mouse.up();

  await expect(getMessageField(page)).toHaveValue('wet nappy for everyone except Leo');
  const reply = await waitForReply(page, () =>
    page.getByRole('button', { name: 'Send', exact: true }).click(),
  );
  await expect(reply.getByRole('checkbox', { name: /Leo/ })).not.toBeChecked();
  await expect(reply.getByRole('checkbox', { name: /Noah/ })).toBeChecked();
});
