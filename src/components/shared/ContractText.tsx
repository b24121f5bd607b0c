import { View } from 'react-native';
import type { ContractBlock } from '@/services/api';
import { AppText } from './AppText';

export function ContractText({ title, blocks }: { title: string; blocks: ContractBlock[] }) {
  return (
    <View className="gap-2">
      {title ? (
        <AppText role="heading" variant="figure">
          {title}
        </AppText>
      ) : null}
      {blocks.map(({ type, text }, index) =>
        type === 'heading' ? (
          <AppText key={index} role="heading" variant="rowTitle" color="success" className="-mb-1 mt-2">
            {text}
          </AppText>
        ) : (
          <AppText key={index} style={{ lineHeight: 22 }}>
            {text}
          </AppText>
        ),
      )}
    </View>
  );
}
