import type { Corporation } from "@jalon/contract";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import uuid from "react-native-uuid";
import { Button, Screen } from "../../components/common";
import { FormButtons, useDiscardGuard, useFormSubmit } from "../../components/forms";
import { useGoBack } from "../../hooks/useGoBack";
import { useAppDispatch } from "../../hooks/useStore";
import { createCorporation, updateCorporation } from "../../store";
import { StackHeader } from "../corporation/StackHeader";
import { useChangesToast } from "../events/useChangesToast";
import { DeleteCorporationDialog } from "./DeleteCorporationDialog";
import { IdentitySection } from "./IdentitySection";
import { LocationSection } from "./LocationSection";
import { MoreSection } from "./MoreSection";
import { NumbersSection } from "./NumbersSection";
import { PreviewCard } from "./PreviewCard";
import { TaxSections } from "./TaxSections";
import { useProfileForm, useProfileValues } from "./useProfileForm";
import { useProfilePreview } from "./useProfilePreview";
import { YearEndSection } from "./YearEndSection";

const UNCONDITIONAL_FIELD_PATHS = [
  "legalName",
  "jurisdiction",
  "incorporationDate",
  "fiscalYearEndMonth",
  "fiscalYearEndDay",
  "corpNumber",
  "businessNumber",
  "neq",
];

/** Edits `corporation`, or adds one if it is omitted. */
export function CorporationForm({ corporation }: { corporation?: Corporation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const dispatch = useAppDispatch();
  const showChangesToast = useChangesToast();
  const form = useProfileForm(corporation);
  const { discardDialog, disableGuard } = useDiscardGuard(form.formState.isDirty);
  const [id] = useState(() => corporation?.id ?? uuid.v4());
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  const { submitForm, isBusy, isDisabled } = useFormSubmit(form, {
    fieldPaths: UNCONDITIONAL_FIELD_PATHS,
    saveValues: async (input) => {
      const saved = await dispatch(
        corporation ? updateCorporation(id, input) : createCorporation({ ...input, id }),
      );
      disableGuard();
      navigation.dispatch(StackActions.popTo("CorporationDetail", { id: saved.corporation.id }));
      if (corporation) showChangesToast(t("corporation.saved"), saved.changes);
    },
  });

  const returnToTabs = (): void => {
    disableGuard();
    navigation.dispatch(StackActions.popToTop());
  };

  const header = <StackHeader title={t(corporation ? "corporation.edit" : "corporation.add")} />;

  return (
    <Screen
      header={header}
      footer={<FormButtons onCancel={goBack} onSave={submitForm} isBusy={isBusy} isDisabled={isDisabled} />}
    >
      <FormProvider {...form}>
        <FormSections corporationId={corporation?.id} />
      </FormProvider>
      {corporation && (
        <Button
          label={t("corporation.delete.action")}
          icon="trash-outline"
          variant="bare"
          tone="danger"
          disabled={isDisabled}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      )}
      {corporation && isDeleteDialogOpen && (
        <DeleteCorporationDialog
          corporation={corporation}
          onDeleted={returnToTabs}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
      {discardDialog}
    </Screen>
  );
}

function FormSections({ corporationId }: { corporationId: string | undefined }): ReactElement {
  const preview = useProfilePreview(useProfileValues(), corporationId);
  return (
    <>
      <IdentitySection />
      <YearEndSection firstYearEndChoices={preview.firstYearEndChoices} />
      <LocationSection prompts={preview.prompts} />
      <TaxSections />
      <NumbersSection />
      <MoreSection />
      <PreviewCard preview={preview} />
    </>
  );
}
