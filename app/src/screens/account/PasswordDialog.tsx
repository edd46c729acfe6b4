import { passwordConfirmationSchema } from "@jalon/contract";
import type { ComponentProps, ReactElement } from "react";
import { useField, useFormSubmit, useSchemaForm } from "../../components/forms";
import { Dialog } from "../../components/modals";
import { PasswordField } from "../auth/CredentialFields";

interface PasswordDialogProps extends Pick<
  ComponentProps<typeof Dialog>,
  "title" | "message" | "icon" | "tone" | "confirmLabel" | "onCancel"
> {
  onConfirm: (password: string) => Promise<void>;
}

/** Confirms an action with the account's password. */
export function PasswordDialog({ onConfirm, ...dialogProps }: PasswordDialogProps): ReactElement {
  const form = useSchemaForm(passwordConfirmationSchema, { password: "" });
  const passwordField = useField(form.control, "password");
  const { submitForm, isBusy, error } = useFormSubmit(form, {
    fieldPaths: ["password"],
    errorDisplay: "inline",
    saveValues: ({ password }) => onConfirm(password),
  });
  return (
    <Dialog {...dialogProps} error={error} isBusy={isBusy} onConfirm={submitForm}>
      <PasswordField {...passwordField} onSubmitEditing={submitForm} />
    </Dialog>
  );
}
