import type { ScreenDefinitions } from '@/navigation/screen-definition';
import { EditPersonScreen } from './containers/EditPersonScreen';
import { NewPersonScreen } from './containers/NewPersonScreen';
import { PeopleScreen } from './containers/PeopleScreen';
import { PersonScreen } from './containers/PersonScreen';

export type PeopleRoutes = {
  People: undefined;
  NewPerson: undefined;
  Person: { personId: string };
  EditPerson: { personId: string };
};

export const peopleScreens: ScreenDefinitions<PeopleRoutes> = {
  People: { path: 'people', component: PeopleScreen, access: 'people:read' },
  NewPerson: { path: 'people/new', component: NewPersonScreen, access: 'people:write', isEditor: true },
  Person: { path: 'people/:personId', component: PersonScreen, access: 'people:read' },
  EditPerson: {
    path: 'people/:personId/edit',
    component: EditPersonScreen,
    access: 'people:write',
    isEditor: true,
  },
};
