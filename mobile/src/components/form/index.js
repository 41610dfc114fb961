export { ChipChoices, ChipsField, SelectField, SwitchField } from './choiceFields';
export { ChoiceBox, FieldFrame } from './FieldFrame';
export { NumberField, TextField } from './TextField';
export { useDiscardGuard } from './useDiscardGuard';
export { useSchemaForm } from './useSchemaForm';
export { RestoredNotice } from './RestoredNotice';
export { useDraftForm } from './useDraftForm';
