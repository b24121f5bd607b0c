import { View } from 'react-native';
import type { ButtonAction } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';

export function NoAnimalsScreen({ addAction }: { addAction?: ButtonAction }) {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  return (
    <ScreenScaffold title={t('animals.title')}>
      <View className="grow justify-center">
        <EmptyState
          title={t('animals.emptyTitle')}
          message={t(addAction ? 'animals.emptyMessage' : 'animals.emptyReadOnlyMessage')}
          action={addAction}
          secondaryAction={
            canWrite('data:import')
              ? { label: t('animals.importSpreadsheet'), onPress: () => navigation.navigate('Import') }
              : undefined
          }
        />
      </View>
    </ScreenScaffold>
  );
}
