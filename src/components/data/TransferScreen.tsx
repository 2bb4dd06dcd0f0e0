import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskStatus } from '@/hooks/data/useDataTask';
import { useReturnToDayLog } from '@/hooks/ui/useCloseScreen';

import { Button } from '../Button';
import { Screen } from '../layout/Screen';
import { Notice } from '../Notice';
import { TaskProgress } from './TaskProgress';

interface TransferActionsProps {
  stepName: 'start' | 'preview' | 'finished';
  status: TaskStatus;
  chooseLabel: string;
  onChoose(): Promise<void>;
  /** The preview's main button, if the file has something to write. */
  confirmation?: { label: string; onPress(): Promise<void> };
}

interface TransferScreenProps extends TransferActionsProps {
  title: string;
  isScrollable?: boolean;
  children: ReactNode;
}

function TransferActions({
  stepName,
  status,
  chooseLabel,
  onChoose,
  confirmation,
}: TransferActionsProps): ReactNode {
  const { t } = useTranslation();
  const returnToDayLog = useReturnToDayLog();
  if (status.progress) return <TaskProgress {...status.progress} />;

  const isStart = stepName === 'start';
  return (
    <>
      {status.errorMessage ? <Notice isError message={status.errorMessage} /> : null}
      {confirmation && <Button {...confirmation} />}
      {stepName === 'finished' && <Button label={t('yourData.openLog')} onPress={returnToDayLog} />}
      <Button
        variant={isStart ? 'primary' : 'text'}
        label={isStart ? chooseLabel : t('yourData.chooseAnother')}
        // Not awaited: a browser may never report that its file dialog was cancelled.
        onPress={() => void onChoose()}
      />
    </>
  );
}

/** The frame of Restore and Import: choose a file, preview it, confirm, see the result. */
export function TransferScreen({
  title,
  isScrollable,
  children,
  ...actions
}: TransferScreenProps): ReactNode {
  return (
    <Screen title={title} isScrollable={isScrollable} footer={<TransferActions {...actions} />}>
      {children}
    </Screen>
  );
}
