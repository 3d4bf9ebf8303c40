const OTHER_REASON = 'Something else';

/** How each `target_type` of a report is named, and the reasons that a user picks from. */
export const REPORT_TARGETS = {
  user: {
    name: 'User',
    icon: 'account-alert',
    removalLabel: 'Reset their name, gamer tag and bio',
    reasons: [
      'Makes me feel unsafe',
      'Harassment or hate',
      'Fake profile or stats',
      'Under 13',
      OTHER_REASON,
    ],
  },
  message: {
    name: 'Message',
    icon: 'message-alert',
    removalLabel: 'Remove the message',
    reasons: [
      'Makes me feel unsafe',
      'Sexual content',
      'Harassment or hate',
      'Scam or spam',
      OTHER_REASON,
    ],
  },
  clip: {
    name: 'Clip',
    icon: 'movie-open-remove',
    removalLabel: 'Remove the clip',
    reasons: [
      'Inappropriate content',
      "Someone else's gameplay",
      'Shows personal information',
      OTHER_REASON,
    ],
  },
  match: {
    name: 'Match',
    icon: 'sword-cross',
    reasons: ['Cheating', 'Someone else played', 'Abusive behavior', OTHER_REASON],
  },
};

export const SUSPENSION_PRESETS = [
  { label: 'Unsafe contact', reason: 'Contacting a player in a way that breaks our rules.' },
  { label: 'Harassment', reason: 'Harassing other people on FirstPick.' },
  { label: 'Cheating', reason: 'Cheating in a tournament.' },
];
