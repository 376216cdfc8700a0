import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChipBar,
  ChoiceChip,
  ContentCard,
  InputError,
  InputFrame,
  ListRow,
  OptionPicker,
  RadioRow,
  RowGroup,
  SwitchRow,
  VStack,
} from '../../../src/components';
import { useCurrentTime, useFormatters } from '../../../src/lib';
import {
  calculateReplyDeadline,
  EXCHANGE_RECIPIENT,
  REPLY_PERIODS,
  type TargetChoice,
} from '../../shared/order/target-choice';
import { useRecipientOptions } from './use-recipient-options';

const MAX_INLINE_OPTION_COUNT = 6;

interface TargetPickerProps {
  value: TargetChoice;
  onChange: (value: TargetChoice) => void;
  /** The current recipient of an order that is being reassigned. */
  excludedRecipient?: string | null;
  /** False omits the exchange, unless `value` already names it. */
  canPost?: boolean;
  error?: string;
}

function FallbackCard({ value, onChange }: Pick<TargetPickerProps, 'value' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday, formatTime } = useFormatters();
  const deadline = calculateReplyDeadline(value.replyPeriod, useCurrentTime());
  const hint = deadline
    ? t('transport.target.deadlineHint', { day: formatWeekday(deadline), time: formatTime(deadline) })
    : t('transport.target.noDeadlineHint');
  return (
    <ContentCard>
      <SwitchRow
        isFlush
        label={t('transport.target.fallback')}
        description={t('transport.target.fallbackDescription')}
        isChecked={value.fallbackToExchange}
        onChange={(fallbackToExchange) => onChange({ ...value, fallbackToExchange })}
      />
      {value.fallbackToExchange && (
        <InputFrame label={t('transport.target.deadline')} hint={hint}>
          <ChipBar isWrapping label={t('transport.target.deadline')}>
            {REPLY_PERIODS.map((replyPeriod) => (
              <ChoiceChip
                key={replyPeriod}
                label={t(`transport.target.replyPeriod.${replyPeriod}`)}
                isSelected={replyPeriod === value.replyPeriod}
                onPress={() => onChange({ ...value, replyPeriod })}
              />
            ))}
          </ChipBar>
        </InputFrame>
      )}
    </ContentCard>
  );
}

/** Chooses a haulier or the exchange, and for a haulier whether the exchange is the fallback. */
export function TargetPicker({
  value,
  onChange,
  excludedRecipient,
  canPost = true,
  error,
}: TargetPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [initialRecipient] = useState(value.recipient);
  const showsExchange = canPost || value.recipient === EXCHANGE_RECIPIENT;
  const options = useRecipientOptions()
    .filter((option) => option.value !== excludedRecipient)
    .filter((option) => showsExchange || option.value !== EXCHANGE_RECIPIENT);
  const inlineOptions = options.filter(
    (option, index) =>
      index < MAX_INLINE_OPTION_COUNT || [initialRecipient, value.recipient].includes(option.value),
  );
  const isHaulierChosen = value.recipient !== null && value.recipient !== EXCHANGE_RECIPIENT;
  return (
    <VStack>
      <InputError message={error} />
      <RowGroup>
        {inlineOptions.map(({ value: recipient, ...rowProps }) => (
          <RadioRow
            key={recipient}
            {...rowProps}
            isChecked={recipient === value.recipient}
            onChange={() => onChange({ ...value, recipient })}
          />
        ))}
        {options.length > inlineOptions.length && (
          <ListRow
            icon="search-outline"
            tone="grey"
            title={t('transport.target.allHauliers')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </RowGroup>
      {isHaulierChosen && <FallbackCard value={value} onChange={onChange} />}
      <OptionPicker
        isOpen={isPickerOpen}
        title={t('transport.target.allHauliers')}
        options={options}
        value={value.recipient}
        onSelect={(recipient) => onChange({ ...value, recipient })}
        onClose={() => setIsPickerOpen(false)}
      />
    </VStack>
  );
}
