import { IconTile } from '@/components/shared/IconTile';
import { StoredImage } from '@/components/shared/StoredImage';

const SIZE = 56;

export function OrganisationLogo({ logoKey }: { logoKey: string | null }) {
  if (!logoKey) return <IconTile icon="business-outline" size={SIZE} />;
  return (
    <StoredImage
      fileKey={logoKey}
      contentFit="contain"
      style={{ width: SIZE, height: SIZE, borderRadius: 14 }}
    />
  );
}
