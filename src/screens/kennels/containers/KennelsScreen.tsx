import { useSession } from '@/context/SessionContext';
import { FosterHomesScreen } from './FosterHomesScreen';
import { KennelBoardScreen } from './KennelBoardScreen';

export function KennelsScreen() {
  return useSession().hasKennels ? <KennelBoardScreen /> : <FosterHomesScreen />;
}
