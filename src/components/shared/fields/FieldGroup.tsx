import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '../Section';

/** A titled group of fields in a long form. */
export function FieldGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <SectionHeader title={title} />
      <View className="gap-4">{children}</View>
    </View>
  );
}
