import type { TonedIcon } from '@/components/shared/IconTile';
import { OUTCOME_SYMBOLS } from '@/lib/outcome-types';
import type { AnimalAction } from '@/services/api';

export const ACTION_SYMBOLS: Record<AnimalAction, TonedIcon> = {
  ...OUTCOME_SYMBOLS,
  edit: { icon: 'create-outline', tone: 'info' },
  move_kennel: { icon: 'grid-outline', tone: 'info' },
  add_task: { icon: 'checkbox-outline', tone: 'info' },
  mark_adoptable: { icon: 'heart-outline', tone: 'success' },
  unmark_adoptable: { icon: 'heart-dislike-outline', tone: 'warning' },
  adoption_return: { icon: 'arrow-undo-outline', tone: 'warning' },
  reintake: { icon: 'enter-outline', tone: 'info' },
  cremation: { icon: 'flower-outline', tone: 'neutral' },
};

/** The next steps of the journey, from least to most prominent. A status permits at most two of them. */
const NEXT_STEP_ACTIONS: AnimalAction[] = [
  'reintake',
  'cremation',
  'adoption_return',
  'mark_adoptable',
  'adoption',
];

const PRIMARY_ACTIONS: AnimalAction[] = ['mark_adoptable', 'adoption'];

export function isPrimaryAction(action: AnimalAction): boolean {
  return PRIMARY_ACTIONS.includes(action);
}

/** Splits `actions` between the footer and the menu. Editing has its own button in the header. */
export function groupActions(actions: AnimalAction[]) {
  // Without kennels, an animal is housed by starting a foster.
  const candidates: AnimalAction[] = [
    actions.includes('move_kennel') ? 'move_kennel' : 'foster',
    ...NEXT_STEP_ACTIONS,
  ];
  return {
    pinnedActions: candidates.filter((action) => actions.includes(action)),
    menuActions: actions.filter((action) => action !== 'edit' && !candidates.includes(action)),
  };
}
