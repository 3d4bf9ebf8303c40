import { useNavigation } from '@react-navigation/native';

import { copyText } from '../../services/clipboard';
import { getDraft, setDraft } from '../../stores/drafts';
import { outbox } from '../../stores/outbox';
import { ActionSheet } from '../ui';

function moveToDraft({ client_id: clientId, conversation_id: conversationId, body }) {
  setDraft(conversationId, [body, getDraft(conversationId)].filter(Boolean).join('\n'));
  outbox.remove(clientId);
}

/** The options of one message or outbox entry. */
export function MessageMenu({ message, member, canEdit, visible, onClose }) {
  const navigation = useNavigation();
  const isRefused = Boolean(message?.refusal);

  return (
    <ActionSheet
      visible={visible}
      title={isRefused ? 'Message not sent' : 'Message'}
      onClose={onClose}
      actions={[
        isRefused && {
          label: 'Try again',
          icon: 'refresh',
          onPress: () => outbox.enqueue(message),
        },
        isRefused &&
          canEdit && { label: 'Edit', icon: 'pencil', onPress: () => moveToDraft(message) },
        {
          label: 'Copy text',
          icon: 'content-copy',
          onPress: () => copyText(message.body, 'Copied'),
        },
        isRefused && {
          label: 'Discard',
          icon: 'delete',
          destructive: true,
          onPress: () => outbox.remove(message.client_id),
        },
        message?.sender_id === member.id && {
          label: 'Report message',
          icon: 'flag',
          destructive: true,
          onPress: () =>
            navigation.navigate('Report', { targetType: 'message', targetId: message.id }),
        },
      ]}
    />
  );
}
