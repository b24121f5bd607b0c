import type { ReactNode } from 'react';
import type { IconAction } from '@/components/shared/IconButton';
import type { Animal } from '@/services/api';

export interface AnimalLayoutProps {
  /** Undefined while it loads. */
  animal: Animal | undefined;
  headerActions: IconAction[];
  footer: ReactNode;
  onAddPhoto?: () => void;
  onBack: () => void;
  /** The tab strip and the selected tab. */
  children: ReactNode;
}
