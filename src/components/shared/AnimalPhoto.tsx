import { StyleSheet, View } from 'react-native';
import type { Species } from '@/services/api';
import { SpeciesSilhouette } from './SpeciesSilhouette';
import { StoredImage } from './StoredImage';

interface AnimalPhotoProps {
  animal: { species: Species; photoKey: string | null };
  size?: number;
  isRound?: boolean;
}

/** An animal's thumbnail. The silhouette shows while the photo loads, and when there is none. */
export function AnimalPhoto({ animal, size = 44, isRound = false }: AnimalPhotoProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden bg-neutral-tint"
      style={{ width: size, height: size, borderRadius: isRound ? size / 2 : Math.min(14, size * 0.28) }}
    >
      <SpeciesSilhouette species={animal.species} size={size * 0.55} />
      {animal.photoKey ? <StoredImage fileKey={animal.photoKey} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
