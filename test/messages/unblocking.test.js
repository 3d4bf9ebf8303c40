import { screen } from '@testing-library/react-native';

import { createConversation, openConversation, receiveMessage } from './arrange';

it('brings the composer back when a member who had blocked writes again', async () => {
  const conversation = createConversation({ send_refusal: "This account can't receive messages." });
  await openConversation(conversation);
  await screen.findByText(conversation.send_refusal);
  conversation.send_refusal = null;

  await receiveMessage(conversation, 'Blocked by mistake');

  expect(await screen.findByRole('button', { name: 'Send' })).toBeOnTheScreen();
});
