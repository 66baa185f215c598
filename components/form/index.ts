export { FormChoiceField } from './FormChoiceField';
export { FormCountField } from './FormCountField';
export { FormDateField } from './FormDateField';
export { FormNumberField, FormTextField } from './FormTextField';
export { FormDialog } from './FormDialog';
export { FormRowError } from './FormRowError';
export { FormLengthRow, type LengthField } from './FormLengthRow';
export { LengthDialog } from './LengthDialog';
