export * from './error-text';
export * from './form-validation';
export * from './formatters';
export * from './use-android-back';
export * from './use-current-time';
export * from './use-layout-size';
export * from './use-schema-form';
export * from './use-today';
