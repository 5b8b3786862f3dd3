import { expect, test } from '../support';
import { getMessageField, sendRequest } from '../support/chat';

test('chat: start of the day and What I can do', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair');
  await expect(page.getByText('Try saying')).toBeVisible();
  await captureScreen('chat-start');

  await page.getByRole('button', { name: 'What I can do' }).click();
  await expect(page.getByText('Tap an example to try it')).toBeVisible();
  await captureScreen('capabilities');
});

test('chat: offline', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair');

  await sendRequest(page, "Tell Ava's mum we need more nappies");
  await page.context().setOffline(true);
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await captureScreen('chat-offline');
});

test('chat: answers', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair');
  const requestsByName = {
    ratios: 'How are our ratios?',
    'ratios-all-centres': 'Ratios at all my centres',
    'responsible-person': 'Who is the Responsible Person?',
    roster: "What's my roster this week?",
    team: "Who's on leave today?",
    briefing: 'Morning briefing',
    summary: 'Room summary for yesterday',
    attendance: "Who's here in my room?",
    'due-care': "Who's due a nappy?",
    health: 'Who has allergies?',
    child: 'When was Noah last changed?',
    'break-cover': 'Can I go on my break?',
    contacts: "Call Hunter's mum",
    help: 'How do I mark a child absent?',
    balance: 'Who owes money?',
    emergency: 'Fire drill',
    remark: "Noah's asleep, he was up all night",
    'absence-days': 'Ava will be away tomorrow and the day after tomorrow',
    'not-understood': 'Noah did the thing with the stuff',
  };

  for (const [name, text] of Object.entries(requestsByName)) {
    await sendRequest(page, text);
    await captureScreen(`answer-${name}`);
  }
});

test('chat: all centres, waiting and failure', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair', { centre: 'all' });
  await expect(page.getByText('Try saying')).toBeVisible();
  await captureScreen('chat-all-centres');

  await sendRequest(page, 'Sign Ava in at 8:15');
  const heldRoute = new Promise((resolve) => page.route('**/chat', resolve));
  await getMessageField(page).fill("Noah had 120 mils at 10 and Leo's asleep");
  await captureScreen('chat-choose-centre');

  await getMessageField(page).press('Enter');
  await captureScreen('chat-waiting');

  await (await heldRoute).fulfill({ status: 502 });
  await captureScreen('chat-unavailable');
});

test('chat: long content', async ({ page, app, captureScreen }) => {
  await app.loadScenario('long-content');
  await app.signIn('priya.nair');

  await sendRequest(page, 'Wet nappy for the whole room');
  await captureScreen('chat-long-round');
  await sendRequest(page, 'Morning briefing for all my centres');
  await captureScreen('chat-long-answer');
});
