import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { t } from '@/i18n';
import { countMicrochipCharacters, hasUnusualLength } from '@/lib/microchip';
import { canScanBarcodes } from '@/services/device/camera-support';
import { BarcodeViewfinder } from '../BarcodeViewfinder';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { TextField } from './TextField';
import type { FieldProps } from './useField';

/** A microchip number, typed or scanned from its label. An unusual length warns and does not refuse. */
export function MicrochipField<Values extends FieldValues>({ hint, ...fieldProps }: FieldProps<Values>) {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const [isScanning, setIsScanning] = useState(false);

  function openScanner() {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function applyScan(text: string) {
    field.onChange(text);
    setIsScanning(false);
  }

  return (
    <>
      <TextField
        {...fieldProps}
        kind="code"
        maxLength={40}
        placeholder={t('animals.fields.microchipPlaceholder')}
        hint={
          hasUnusualLength(field.value)
            ? t('animals.fields.microchipLength', { count: countMicrochipCharacters(field.value) })
            : hint
        }
        accessory={
          canScanBarcodes && (
            <IconButton icon="barcode-outline" label={t('camera.scanMicrochip')} onPress={openScanner} />
          )
        }
      />
      {isScanning && (
        <Sheet title={t('camera.scanMicrochip')} onClose={() => setIsScanning(false)}>
          <BarcodeViewfinder instructions={t('camera.microchipInstructions')} onScan={applyScan} />
        </Sheet>
      )}
    </>
  );
}
