import { DetailRow } from '@/components/shared/DetailRow';
import type { IconAction } from '@/components/shared/IconButton';
import { ListGroup } from '@/components/shared/ListGroup';
import { PersonRow } from '@/components/shared/people/PersonRow';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { getPersonOptions } from '@/services/api';

export function PersonScreen() {
  const { personId } = useRouteParams<'Person'>();
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const query = useApiQuery(getPersonOptions({ path: { id: personId } }));
  const editAction: IconAction = {
    icon: 'create-outline',
    label: t('people.editPerson'),
    onPress: () => navigation.navigate('EditPerson', { personId }),
  };

  return (
    <QueryScreen title={t('people.person')} query={query}>
      {(person) => (
        <ScreenScaffold title={person.name} actions={canWrite('people:write') ? [editAction] : []}>
          <ListGroup>
            <PersonRow person={person} />
            <DetailRow label={t('people.address')} value={person.address} />
            <DetailRow label={t('common.notes')} value={person.notes} />
          </ListGroup>
        </ScreenScaffold>
      )}
    </QueryScreen>
  );
}
