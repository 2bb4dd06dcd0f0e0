import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferHistory } from '@/components/data/TransferHistory';
import { TransferResult } from '@/components/data/TransferResult';
import { TransferScreen } from '@/components/data/TransferScreen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useImport } from '@/hooks/data/useImport';

import { ImportPreview } from './ImportPreview';

function SupportedFiles(): ReactNode {
  const { t } = useTranslation();
  const kinds = Object.values(t('dataImport.kinds', { returnObjects: true }));
  return (
    <ListGroup title={t('dataImport.sourcesTitle')}>
      {kinds.map(({ name, files }) => (
        <ListRow key={name} title={name} subtitle={files} />
      ))}
    </ListGroup>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { step, status, chooseFile, applyAnswers, confirmImport, undoImport } = useImport();
  const plan = step.name === 'preview' ? step.plan : null;
  const confirmation = plan?.newRecords.length
    ? {
        label: t('dataImport.confirm', { count: plan.newRecords.length }),
        onPress: () => confirmImport(plan),
      }
    : undefined;

  return (
    <TransferScreen
      title={t('dataImport.title')}
      stepName={step.name}
      status={status}
      chooseLabel={t('dataImport.choose')}
      onChoose={chooseFile}
      confirmation={confirmation}
      isScrollable={step.name !== 'preview'}
    >
      {step.name === 'start' && <Text color="textSecondary">{t('dataImport.introduction')}</Text>}
      {step.name === 'preview' && (
        <ImportPreview
          plan={step.plan}
          answers={step.answers}
          onAnswer={(answers) => applyAnswers(step.source, answers)}
        />
      )}
      {step.name === 'finished' && (
        <TransferResult
          title={t('dataImport.finished')}
          message={t('dataImport.imported', { count: step.importedCount })}
        />
      )}
      {step.name !== 'preview' && <TransferHistory kind="import" onUndo={undoImport} />}
      {step.name === 'start' && <SupportedFiles />}
    </TransferScreen>
  );
}
