import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/shared/Button';
import { TextField } from '@/components/shared/fields/TextField';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { ScreenScrollView } from '@/components/shared/ScreenScrollView';
import type { FormOf } from '@/hooks/useAppForm';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import type { signatureFormSchema } from '../outcome-forms';
import { ContractCard, type ContractProps } from './ContractCard';
import { ConsentField, SignatureField } from './SignatureFields';
import { StepProgress } from './StepProgress';

const MAX_NAME_LENGTH = 200;
/** The height of this step without the excerpt of the contract, with a title of two lines. */
const FIXED_CONTENT_HEIGHT = 696;
const EXCERPT_LINE_HEIGHT = 24;

interface SignatureStepProps extends ContractProps {
  form: FormOf<typeof signatureFormSchema>;
  isSaving: boolean;
  onSubmit: () => void;
  onBack: () => void;
}

export function SignatureStep({ outcome, contract, form, isSaving, onSubmit, onBack }: SignatureStepProps) {
  const { gutter, hasLargeText } = useLayout();
  const insets = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - insets.top - insets.bottom - FIXED_CONTENT_HEIGHT;
  return (
    <ScreenScaffold
      title={t('signing.signatureTitle')}
      headerContent={<StepProgress step="signature" />}
      onBack={onBack}
      isNarrow
      isScrollable={false}
      footer={
        <Button
          label={t(`signing.submit.${contract.type}`)}
          isBusy={isSaving}
          isFlexible
          onPress={onSubmit}
        />
      }
    >
      <View className="shrink">
        <ScreenScrollView isRefreshable={false}>
          {/* With large text the card would push the name field out of view. */}
          {!hasLargeText && (
            <ContractCard
              outcome={outcome}
              contract={contract}
              excerptLineCount={Math.floor(freeHeight / EXCERPT_LINE_HEIGHT)}
              onExpand={onBack}
            />
          )}
          <View className="-mb-5">
            <TextField
              control={form.control}
              name="signerName"
              label={t('signing.fullName')}
              kind="name"
              maxLength={MAX_NAME_LENGTH}
              enterKeyHint="done"
              onSubmitEditing={() => Keyboard.dismiss()}
            />
          </View>
        </ScreenScrollView>
      </View>
      <View className="w-full max-w-[720px] gap-1 self-center pb-2" style={{ paddingHorizontal: gutter }}>
        <SignatureField control={form.control} name="strokes" label={t('signing.signature')} />
        <ConsentField control={form.control} name="hasConsented" label={t('signing.consent')} />
      </View>
    </ScreenScaffold>
  );
}
