export * from './AmountInput';
export * from './FormModal';
export * from './useSchemaForm';
export * from './PasswordField';
