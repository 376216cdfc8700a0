import {
  getDefaultChoices,
  resolveImport,
  type EldatFile,
  type ImportChoices,
  type ImportEntry,
} from '@stammweg/domain/eldat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  NextStepButton,
  QueryStateView,
  ScreenFrame,
  Section,
  useLeaveGuard,
} from '../../../src/components';
import { useImportPlan } from '../../../src/hooks/use-documents';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { DocumentCard } from '../DocumentCard';
import { useDocumentLocale } from '../use-document-locale';
import { ImportEntryList } from './ImportEntryList';
import { ArticleMatches, PartnerMatches, PlaceMatches } from './ImportMatches';
import { ImportNotices } from './ImportNotices';
import { useHaulierPreselection } from './use-haulier-preselection';

interface ImportPreviewProps {
  fileName: string;
  file: EldatFile;
  onChooseFile: () => Promise<void>;
  onImported: (changedEntries: ImportEntry[]) => void;
}

export function ImportPreview({
  fileName,
  file,
  onChooseFile,
  onImported,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const submitChanges = useSubmitChanges();
  const preselectHaulier = useHaulierPreselection();
  const { language } = useDocumentLocale();
  const planQuery = useImportPlan(file, language);
  const plan = planQuery.data;
  const [userChoices, setUserChoices] = useState<ImportChoices>({});
  const { allowLeaving } = useLeaveGuard(Object.keys(userChoices).length > 0);
  const frameProps = { title: t('documents.import.title'), subtitle: fileName };
  if (!plan) {
    return (
      <ScreenFrame {...frameProps}>
        <QueryStateView query={planQuery} />
      </ScreenFrame>
    );
  }

  const { partners } = plan;
  const choices = { ...getDefaultChoices(plan), ...userChoices };
  const resolution = resolveImport(plan, choices, user);
  const { entries, changes, requiredKeys, openKeys } = resolution;
  const hasEffect = changes.length > 0 || openKeys.length > 0;
  const choiceProps = {
    choices,
    onChoose: (key: string, value: string) => setUserChoices({ ...userChoices, [key]: value }),
  };

  async function confirmImport(): Promise<void> {
    await submitChanges(changes);
    preselectHaulier(partners, entries);
    allowLeaving();
    onImported(entries.filter(({ change }) => change !== null));
  }

  return (
    <ScreenFrame
      {...frameProps}
      actions={
        hasEffect && (
          <IconButton
            icon="folder-open-outline"
            label={t('documents.import.chooseOtherFile')}
            onPress={onChooseFile}
          />
        )
      }
      footer={
        hasEffect ? (
          <NextStepButton
            icon="download-outline"
            label={t('documents.import.confirm')}
            isDisabled={openKeys.length > 0}
            onPress={confirmImport}
          />
        ) : (
          <NextStepButton
            variant="outline"
            label={t('documents.import.chooseOtherFile')}
            onPress={onChooseFile}
          />
        )
      }
      showsSummaryOnPhone
      summary={<DocumentCard content={file.content} caption={t('documents.import.asInFile')} />}
    >
      <ImportNotices plan={plan} resolution={resolution} />
      <Section title={t('documents.import.resultTitle')}>
        <ImportEntryList file={file} entries={entries} plan={plan} />
      </Section>
      <ArticleMatches
        matches={plan.articles.filter(({ key }) => requiredKeys.includes(key))}
        {...choiceProps}
      />
      <PlaceMatches matches={plan.places.filter(({ key }) => requiredKeys.includes(key))} {...choiceProps} />
      <PartnerMatches
        matches={partners}
        createsOrders={entries.some(({ outcome }) => outcome === 'create')}
      />
    </ScreenFrame>
  );
}
