import { createContext, type ComponentType, type RefAttributes } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** A bottom sheet provides its own text input, which keeps the sheet above the keyboard. */
export const TextInputContext = createContext<{
  Input: ComponentType<TextInputProps & RefAttributes<TextInput>>;
}>({ Input: TextInput });
