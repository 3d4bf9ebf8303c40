import { useState } from 'react';

import { useStartConversation } from '../../hooks/messages/useStartConversation';
import { AppText, Button, Sheet } from '../ui';
import { RecruiterRows } from './RecruiterRows';

/** Messages the school's only recruiter, asks which of several, or explains that it has none. */
export function MessageSchoolButton({ school }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const { startConversation, isStarting } = useStartConversation();
  const { recruiters } = school;

  function messageRecruiter(recruiterId) {
    setIsChoosing(false);
    startConversation(recruiterId);
  }

  return (
    <>
      <Button
        label="Message"
        icon="message-text"
        disabled={recruiters.length === 0}
        loading={isStarting}
        onPress={() =>
          recruiters.length === 1 ? messageRecruiter(recruiters[0].id) : setIsChoosing(true)
        }
      />
      {recruiters.length === 0 && (
        <AppText variant="caption" color="muted" align="center">
          No verified recruiter to message yet. Follow the school, and its next coach will see your
          interest.
        </AppText>
      )}
      <Sheet visible={isChoosing} title="Choose a recruiter" onClose={() => setIsChoosing(false)}>
        <RecruiterRows recruiters={recruiters} onSelect={messageRecruiter} />
      </Sheet>
    </>
  );
}
