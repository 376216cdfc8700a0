import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type TextInput, type TextInputProps, type ViewStyle } from 'react-native';
import { createThemedStyles, SPACE, TEXT_STYLES, usePalette } from '../../../constants';
import { IconButton } from '../base/Button';
import { Icon } from '../base/Icon';
import { InputFrame, useInputStyles, type InputFrameProps } from './InputFrame';
import { TextInputContext } from './text-input-context';

interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** Shows the text large and centred. */
  isKeyFigure?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** Inside an overlay, `value` arrives one render late through the portal, which would move the caret. */
function useBufferedText(value: string): [string, (text: string) => void] {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return [text, setText];
}

function TextBox({
  value,
  onChangeText,
  onFocus,
  onBlur,
  leading,
  trailing,
  isInvalid,
  isKeyFigure,
  style,
  ...inputProps
}: TextBoxProps): ReactElement {
  const { Input } = useContext(TextInputContext);
  const palette = usePalette();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [text, setText] = useBufferedText(value);
  return (
    <View
      style={[
        inputStyles.box,
        style,
        isFocused && inputStyles.focusedBox,
        isInvalid && inputStyles.invalidBox,
      ]}
    >
      {leading}
      <Input
        {...inputProps}
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          onChangeText(nextText);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.primary}
        style={[
          inputStyles.text,
          inputProps.multiline && styles.multilineText,
          isKeyFigure && styles.keyFigureText,
        ]}
      />
      {trailing}
    </View>
  );
}

export type LabelledInputProps = InputFrameProps & Omit<TextBoxProps, 'isInvalid' | 'style'>;

/** A text input outside react-hook-form. Inside a form, use `TextField`. */
export function LabelledInput({
  label,
  hint,
  error,
  isOptional,
  ...textBoxProps
}: LabelledInputProps): ReactElement {
  return (
    <InputFrame label={label} hint={hint} error={error} isOptional={isOptional}>
      <TextBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        {...textBoxProps}
      />
    </InputFrame>
  );
}

interface SearchInputProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
}

export function SearchInput({ value, onChangeText, placeholder }: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TextBox
      role="searchbox"
      aria-label={t('common.search.label')}
      placeholder={placeholder ?? t('common.search.label')}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('common.search.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      style={styles.searchBox}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  multilineText: { minHeight: 104, maxHeight: 200, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  keyFigureText: {
    fontFamily: TEXT_STYLES.title.fontFamily,
    fontSize: TEXT_STYLES.title.fontSize,
    textAlign: 'center',
  },
  searchBox: { paddingLeft: SPACE.md, backgroundColor: palette.surface },
}));
