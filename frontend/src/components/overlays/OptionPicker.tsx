import { FlashList } from '@shopify/flash-list';
import { buildSearchText, matchesSearchTerms, parseSearchTerms } from '@stammweg/domain';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE, type ColorTone, type IconName } from '../../../constants';
import { Button, type ButtonProps } from '../base/Button';
import { EmptyView, NoMatchView } from '../display/StateViews';
import { RadioRow } from '../inputs/ChoiceRows';
import { SearchInput } from '../inputs/LabelledInput';
import { AdaptiveSheet } from './AdaptiveSheet';

/** A longer list gets a search field and is virtualised. */
const MAX_OPTIONS_WITHOUT_SEARCH = 7;

export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line, which the search covers too. */
  description?: string;
  icon?: IconName;
  tone?: ColorTone;
}

interface OptionListProps<Value extends string> {
  options: readonly PickerOption<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
}

function OptionRow<Value extends string>({
  option,
  value,
  onSelect,
}: OptionListProps<Value> & { option: PickerOption<Value> }): ReactElement {
  return (
    <RadioRow
      label={option.label}
      description={option.description}
      icon={option.icon}
      tone={option.tone}
      isChecked={option.value === value}
      onChange={() => onSelect(option.value)}
    />
  );
}

function useMatchingOptions<Option extends PickerOption>(
  options: readonly Option[],
  query: string,
): readonly Option[] {
  const isSearching = query.trim() !== '';
  // Folding is the expensive step, so it runs on the first keystroke only, not on opening or on later ones.
  const searchIndex = useMemo(
    () =>
      isSearching
        ? options.map((option) => ({ option, text: buildSearchText([option.label, option.description]) }))
        : null,
    [options, isSearching],
  );
  return useMemo(() => {
    if (!searchIndex) return options;
    const terms = parseSearchTerms(query);
    return searchIndex.filter(({ text }) => matchesSearchTerms(text, terms)).map(({ option }) => option);
  }, [options, searchIndex, query]);
}

function SearchableOptionList<Value extends string>(props: OptionListProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const matchingOptions = useMatchingOptions(props.options, useDeferredValue(query));
  return (
    <>
      <View style={styles.search}>
        <SearchInput value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={matchingOptions}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => <OptionRow {...props} option={item} />}
        ListEmptyComponent={<NoMatchView />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </>
  );
}

function ShortOptionList<Value extends string>(props: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  if (props.options.length === 0) {
    return (
      <EmptyView
        icon="list-outline"
        tone="grey"
        title={t('common.search.noOptionsTitle')}
        message={t('common.search.noOptionsMessage')}
      />
    );
  }
  return (
    <>
      {props.options.map((option) => (
        <OptionRow key={option.value} {...props} option={option} />
      ))}
    </>
  );
}

interface OptionPickerProps<Value extends string> extends OptionListProps<Value> {
  isOpen: boolean;
  title: string;
  /** Also called after a selection and before `action`. */
  onClose: () => void;
  /** A button below the options. */
  action?: ButtonProps;
}

export function OptionPicker<Value extends string>({
  isOpen,
  title,
  options,
  value,
  onSelect,
  onClose,
  action,
}: OptionPickerProps<Value>): ReactElement {
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const OptionList = isSearchable ? SearchableOptionList : ShortOptionList;

  function handleSelect(selectedValue: Value): void {
    onClose();
    onSelect(selectedValue);
  }

  function handleActionPress(): unknown {
    onClose();
    return action?.onPress();
  }

  return (
    <AdaptiveSheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      contentLayout={isSearchable ? 'fill' : 'flush'}
      footer={action && <Button variant="outline" {...action} onPress={handleActionPress} />}
    >
      <OptionList options={options} value={value} onSelect={handleSelect} />
    </AdaptiveSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
