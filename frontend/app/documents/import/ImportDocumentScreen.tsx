import {
  assertImportable,
  assertReadableSize,
  EldatReadError,
  readEldatFile,
  type EldatFile,
  type ImportEntry,
} from '@stammweg/domain/eldat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyView, NextStepButton, ScreenFrame, showToast } from '../../../src/components';
import type { PickedFile } from '../../../src/device/screen-adapters';
import { useScreenAdapters } from '../../../src/device/screen-adapters-context';
import type { StackScreenProps } from '../../navigation/types';
import { ImportEntryList } from './ImportEntryList';
import { ImportPreview } from './ImportPreview';

type ImportStep =
  | { name: 'choose' }
  | { name: 'refused'; fileName: string; error: EldatReadError }
  | { name: 'preview'; fileName: string; file: EldatFile }
  | { name: 'done'; file: EldatFile; entries: ImportEntry[] };

async function readPickedFile({ name: fileName, sizeBytes, readBytes }: PickedFile): Promise<ImportStep> {
  try {
    assertReadableSize(sizeBytes);
    const file = readEldatFile(await readBytes());
    assertImportable(file);
    return { name: 'preview', fileName, file };
  } catch (error) {
    if (error instanceof EldatReadError) return { name: 'refused', fileName, error };
    throw error;
  }
}

export function ImportDocumentScreen({ navigation }: StackScreenProps<'ImportDocument'>): ReactElement {
  const { t } = useTranslation();
  const { pickFile } = useScreenAdapters();
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });
  const title = t('documents.import.title');

  async function chooseFile(): Promise<void> {
    const pickedFile = await pickFile();
    if (pickedFile) setStep(await readPickedFile(pickedFile));
  }

  function showResult(file: EldatFile, entries: ImportEntry[]): void {
    const [firstEntry] = entries;
    showToast(t('documents.import.imported'));
    if (firstEntry && entries.length === 1)
      navigation.replace('OrderDetail', { orderId: firstEntry.orderId });
    else setStep({ name: 'done', file, entries });
  }

  switch (step.name) {
    case 'choose':
      return (
        <ScreenFrame title={title}>
          <EmptyView
            icon="download-outline"
            title={t('documents.import.emptyTitle')}
            message={t('documents.import.emptyMessage')}
            action={{
              label: t('documents.import.chooseFile'),
              icon: 'folder-open-outline',
              onPress: chooseFile,
            }}
          />
        </ScreenFrame>
      );
    case 'refused':
      return (
        <ScreenFrame title={title} subtitle={step.fileName}>
          <EmptyView
            icon="alert-circle-outline"
            tone="amber"
            title={t('documents.import.refusedTitle')}
            message={`${t(`documents.import.error.${step.error.code}`, { subject: step.error.subject })} ${t('documents.import.nothingChanged')}`}
            action={{ label: t('documents.import.chooseOtherFile'), onPress: chooseFile }}
          />
        </ScreenFrame>
      );
    case 'preview':
      return (
        <ImportPreview
          key={step.file.moduleId}
          fileName={step.fileName}
          file={step.file}
          onChooseFile={chooseFile}
          onImported={(entries) => showResult(step.file, entries)}
        />
      );
    case 'done':
      return (
        <ScreenFrame
          title={title}
          width="column"
          footer={<NextStepButton label={t('common.button.done')} onPress={() => navigation.goBack()} />}
        >
          <Banner tone="green" message={t('documents.import.importedMessage')} />
          <ImportEntryList
            file={step.file}
            entries={step.entries}
            onOpenOrder={(orderId) => navigation.navigate('OrderDetail', { orderId })}
          />
        </ScreenFrame>
      );
  }
}
