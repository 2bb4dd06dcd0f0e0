import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

/** Health Connect's privacy link also opens this screen, through `modules/health-privacy-link`. */
export function HealthPrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const topics = Object.values(t('healthImport.privacy.topics', { returnObjects: true }));
  return (
    <Screen title={t('healthImport.privacy.title')}>
      <ListGroup>
        {topics.map(({ title, text }) => (
          <ListRow key={title} title={title} subtitle={text} />
        ))}
      </ListGroup>
    </Screen>
  );
}
