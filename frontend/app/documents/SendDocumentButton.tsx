import { emailSchema, LANGUAGES, languageSchema } from '@stammweg/domain';
import { DOCUMENT_KIND_NAMES, getDocumentNumber } from '@stammweg/domain/eldat';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  AdaptiveSheet,
  AppText,
  Banner,
  Button,
  InputFrame,
  SegmentedControl,
  SelectField,
  showToast,
  TextField,
  type ButtonProps,
} from '../../src/components';
import { useCommands } from '../../src/hooks/use-commands';
import { useDocumentRecipients } from '../../src/hooks/use-documents';
import { useSubmitChanges } from '../../src/hooks/use-submit-changes';
import { useIsOnline } from '../../src/hooks/use-sync';
import { useLanguage } from '../../src/i18n';
import { joinMetaParts, useSchemaForm } from '../../src/lib';
import type { OrderDocument, ReadableRevision } from '../../src/services/document-queries';

/** The `recipient` value for a typed address. Organisation ids are trimmed, so none equals it. */
const TYPED_ADDRESS = ' typed';

const sendFormSchema = z.object({
  recipient: z.string().min(1),
  email: emailSchema,
  language: languageSchema,
});

interface SendTarget {
  document: OrderDocument;
  revision: ReadableRevision;
}

function SendDocumentSheet({
  document,
  revision,
  onClose,
}: SendTarget & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  const isOnline = useIsOnline();
  const { createId } = useCommands();
  const submitChanges = useSubmitChanges();
  const { data: recipients = [] } = useDocumentRecipients(document.orderId, revision.haulierId);
  const { control, handleSubmit, setValue } = useSchemaForm(sendFormSchema, {
    recipient: '',
    email: '',
    language: appLanguage,
  });
  const [recipient, email, language] = useWatch({ control, name: ['recipient', 'email', 'language'] });
  const isTypedAddress = recipient === TYPED_ADDRESS;
  const isLatestRevision = revision.sequence === document.latest.sequence;

  const submitForm = handleSubmit(async (values) => {
    const recipientName = recipients.find(({ orgId }) => orgId === values.recipient)?.name ?? null;
    await submitChanges([
      {
        kind: 'sendDocument',
        orderId: document.orderId,
        transmissionId: createId(),
        documentId: revision.documentId,
        sequence: isLatestRevision ? null : revision.sequence,
        recipientName,
        recipientEmail: values.email,
        language: values.language,
      },
    ]);
    showToast(
      t(isOnline ? 'documents.send.queued' : 'documents.send.queuedOffline', {
        recipient: recipientName ?? values.email,
      }),
    );
    onClose();
  });

  return (
    <AdaptiveSheet
      isOpen
      title={t('documents.send.action')}
      subtitle={joinMetaParts([
        DOCUMENT_KIND_NAMES[revision.kind][appLanguage],
        getDocumentNumber(revision.content),
        t('documents.revision', { sequence: revision.sequence }),
      ])}
      onClose={onClose}
      hasUnsavedChanges={isTypedAddress && email !== ''}
      footer={<Button icon="send-outline" label={t('common.button.send')} onPress={submitForm} />}
    >
      {!isLatestRevision && (
        <Banner
          tone="amber"
          message={t('documents.send.outdated', {
            sequence: revision.sequence,
            latestSequence: document.latest.sequence,
          })}
        />
      )}
      <SelectField
        control={control}
        name="recipient"
        label={t('documents.send.recipient')}
        options={[
          ...recipients.map((option) => ({
            value: option.orgId,
            label: option.name,
            description: option.email,
          })),
          {
            value: TYPED_ADDRESS,
            label: t('documents.send.otherAddress'),
            description: t('documents.send.otherAddressHint'),
          },
        ]}
        hint={isTypedAddress ? undefined : email}
        onValueChange={(orgId) =>
          setValue('email', recipients.find((option) => option.orgId === orgId)?.email ?? '')
        }
      />
      {isTypedAddress && (
        <TextField
          control={control}
          name="email"
          label={t('account.email')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <InputFrame label={t('documents.send.language')}>
        <SegmentedControl
          label={t('documents.send.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`account.settings.languageName.${value}`) }))}
          value={language}
          onChange={(value) => setValue('language', value)}
        />
      </InputFrame>
      <AppText variant="caption">{t('documents.send.explanation')}</AppText>
    </AdaptiveSheet>
  );
}

export function SendDocumentButton({
  document,
  revision,
  ...buttonProps
}: SendTarget & Pick<ButtonProps, 'variant' | 'isLarge'>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        {...buttonProps}
        icon="mail-outline"
        label={t('documents.send.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SendDocumentSheet document={document} revision={revision} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
