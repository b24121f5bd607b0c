import type { Tone } from '@/theme/colors';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

interface EmptySectionProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** A one-row empty state, for a tab in which several sections can be empty at once. */
export function EmptySection({ icon, tone, title, message }: EmptySectionProps) {
  return (
    <ListGroup>
      <ListRow title={title} subtitle={message} leading={<IconTile icon={icon} tone={tone} />} />
    </ListGroup>
  );
}
