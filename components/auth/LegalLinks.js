import { LEGAL_PAGES, useOpenLegalPage } from '../../hooks/useOpenLegalPage';
import { Row, TextLink } from '../ui';

export function LegalLinks({ color, style }) {
  const openLegalPage = useOpenLegalPage();

  return (
    <Row wrap gap="lg" style={style}>
      {LEGAL_PAGES.map(({ slug, title }) => (
        <TextLink
          key={slug}
          role="link"
          label={title}
          color={color}
          onPress={() => openLegalPage(slug)}
        />
      ))}
    </Row>
  );
}
