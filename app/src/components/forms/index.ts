export { Checkbox } from "./Checkbox";
export { DateField } from "./DateField";
export { FieldFrame } from "./FieldFrame";
export { RadioField } from "./RadioField";
export { SelectField } from "./SelectField";
export { TextField } from "./TextField";
export { Toggle } from "./Toggle";
export { setFieldErrors, useField } from "./useField";
export { useSchemaForm } from "./useSchemaForm";
