import { useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/shared/Button';
import { SwitchField } from '@/components/shared/fields/SwitchField';
import { TextField } from '@/components/shared/fields/TextField';
import { ListGroup } from '@/components/shared/ListGroup';
import { ScreenScaffold, type ScreenScaffoldProps } from '@/components/shared/ScreenScaffold';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { SplitColumns } from '@/components/shared/SplitColumns';
import type { FormOf } from '@/hooks/useAppForm';
import { useLayout } from '@/hooks/useLayout';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import type { ContractPlaceholder, SignedOutcomeType } from '@/services/api';
import type { templateFormSchema } from '../template-form';
import { PlaceholderSheet } from './PlaceholderSheet';
import { TemplatePreview } from './TemplatePreview';

interface TemplateEditorProps extends Pick<ScreenScaffoldProps, 'title' | 'actions'> {
  type: SignedOutcomeType;
  form: FormOf<typeof templateFormSchema>;
  canBecomeDefault: boolean;
  isSaving: boolean;
  onSubmit: () => void;
}

export function TemplateEditor({
  type,
  form,
  canBecomeDefault,
  isSaving,
  onSubmit,
  ...headerProps
}: TemplateEditorProps) {
  const { isWide } = useLayout();
  const [view, setView] = useState<'edit' | 'preview'>('edit');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selection = useRef<{ start: number; end: number }>(null);
  const { control } = form;
  useUnsavedChangesGuard(form);

  function openPicker() {
    Keyboard.dismiss();
    setView('edit');
    setIsPickerOpen(true);
  }

  function insertPlaceholder(placeholder: ContractPlaceholder) {
    const body = form.getValues('body');
    const { start, end } = selection.current ?? { start: body.length, end: body.length };
    const prefix = `${body.slice(0, start)}{{${placeholder}}}`;
    form.setValue('body', prefix + body.slice(end), { shouldDirty: true });
    selection.current = { start: prefix.length, end: prefix.length };
    setIsPickerOpen(false);
  }

  function submitForm() {
    setView('edit');
    onSubmit();
  }

  const fields = (
    <View className="gap-4">
      <TextField
        control={control}
        name="name"
        label={t('contractTemplates.name')}
        hint={t('contractTemplates.nameHint')}
      />
      <TextField
        control={control}
        name="body"
        label={t('contractTemplates.body')}
        hint={t('contractTemplates.bodyHint')}
        multiline
        style={{ height: isWide ? 400 : 320, lineHeight: 22 }}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
        }}
      />
      {type === 'adoption' && (
        <TextField
          control={control}
          name="returnWindowDays"
          label={t('contractTemplates.returnWindow')}
          kind="integer"
          unit={t('contractTemplates.days')}
        />
      )}
      {canBecomeDefault && (
        <ListGroup>
          <SwitchField
            control={control}
            name="isDefault"
            label={t('contractTemplates.isDefault')}
            hint={t('contractTemplates.isDefaultHint')}
          />
        </ListGroup>
      )}
    </View>
  );
  const panes = { edit: fields, preview: <TemplatePreview type={type} control={control} /> };

  return (
    <ScreenScaffold
      {...headerProps}
      subtitle={t(`labels.outcomeType.${type}`)}
      isRefreshable={false}
      headerContent={
        !isWide && (
          <SegmentedControl
            options={toOptions(t('contractTemplates.views', { returnObjects: true }))}
            value={view}
            onChange={setView}
          />
        )
      }
      footer={
        <>
          <Button
            label={t('contractTemplates.insertPlaceholder')}
            icon="add"
            variant="secondary"
            isFlexible
            onPress={openPicker}
          />
          <Button label={t('common.save')} isBusy={isSaving} isFlexible onPress={submitForm} />
        </>
      }
    >
      {isWide ? <SplitColumns first={panes.edit} second={panes.preview} /> : panes[view]}
      {isPickerOpen && (
        <PlaceholderSheet type={type} onSelect={insertPlaceholder} onClose={() => setIsPickerOpen(false)} />
      )}
    </ScreenScaffold>
  );
}
