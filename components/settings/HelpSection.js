import { Linking } from 'react-native';

import { useSupportEmail } from '../../hooks/settings/usePrivacy';
import { LEGAL_PAGES, useOpenLegalPage } from '../../hooks/useOpenLegalPage';
import { copyText } from '../../services/clipboard';
import { ListRow, RowGroup, Section } from '../ui';

const ICONS_BY_SLUG = {
  terms: 'file-document',
  'community-rules': 'account-group',
  privacy: 'lock',
};

async function composeEmail(address) {
  try {
    await Linking.openURL(`mailto:${address}`);
  } catch {
    // The phone has no mail app.
    await copyText(address, 'Email address copied');
  }
}

export function HelpSection() {
  const openLegalPage = useOpenLegalPage();
  const supportEmail = useSupportEmail();

  return (
    <Section title="Help and legal">
      <RowGroup>
        {supportEmail && (
          <ListRow
            icon="lifebuoy"
            title="Contact support"
            subtitle={supportEmail}
            onPress={() => composeEmail(supportEmail)}
          />
        )}
        {LEGAL_PAGES.map(({ slug, title }) => (
          <ListRow
            key={slug}
            icon={ICONS_BY_SLUG[slug]}
            title={title}
            onPress={() => openLegalPage(slug)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
