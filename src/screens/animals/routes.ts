import type { AnimalTabName } from '@/navigation/animal-tabs';
import type { ScreenDefinitions } from '@/navigation/screen-definition';
import type { AnimalView } from './animal-filters';
import { AnimalScreen } from './containers/AnimalScreen';
import { AnimalsScreen } from './containers/AnimalsScreen';
import { EditAnimalScreen } from './containers/EditAnimalScreen';

export type AnimalRoutes = {
  Animals: { view?: AnimalView } | undefined;
  Animal: { animalId: string; tab?: AnimalTabName };
  EditAnimal: { animalId: string };
};

export const animalScreens: ScreenDefinitions<AnimalRoutes> = {
  Animals: { path: 'animals', component: AnimalsScreen, access: 'animals:read' },
  Animal: { path: 'animals/:animalId', component: AnimalScreen, access: 'animals:read' },
  EditAnimal: {
    path: 'animals/:animalId/edit',
    component: EditAnimalScreen,
    access: 'animals:write',
    isEditor: true,
  },
};
